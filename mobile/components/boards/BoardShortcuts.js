import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '../ui';
import { styles } from './styles/BoardShortcuts.styles';

/** Leads from a board to what the person has posted or sent there. */
export function BoardShortcuts({ shortcuts }) {
    const { t } = useTranslation();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.chips}
        >
            {shortcuts.map(({ icon, words, path }) => (
                <Chip key={path} icon={icon} label={t(words)} onPress={() => router.push(path)} />
            ))}
        </ScrollView>
    );
}
