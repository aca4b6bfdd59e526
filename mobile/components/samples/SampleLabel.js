import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../ui';
import { styles } from './styles/SampleLabel.styles';

export function SampleLabel({ topInset }) {
    const { t } = useTranslation();
    return (
        <View role="note" style={[styles.strip, { paddingTop: topInset }]}>
            <Text variant="tag" color="white" style={styles.words}>
                {t('samples.label')}
            </Text>
        </View>
    );
}
