import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '../ui';
import { styles } from './styles/BoardTabs.styles';

/** All four stay in sight on the narrowest phone, on two lines where they must. */
export function BoardTabs({ names, value, onChange }) {
    const { t } = useTranslation();
    return (
        <View role="tablist" aria-label={t('tabs.boards')} style={styles.tabs}>
            {names.map((name) => (
                <Touchable
                    key={name}
                    role="tab"
                    label={t(`boards.${name}`)}
                    aria-selected={name === value}
                    style={[styles.tab, name === value && styles.selected]}
                    onPress={() => onChange(name)}
                >
                    <Text
                        variant="tag"
                        color={name === value ? 'white' : 'body'}
                        style={styles.name}
                    >
                        {t(`boards.${name}`)}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}
