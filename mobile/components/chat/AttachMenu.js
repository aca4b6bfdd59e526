import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { pickPhotos, pickVideo } from '../../services/media';
import { Icon, Text, Touchable } from '../ui';
import { styles } from './styles/Composer.styles';

const PHOTOS_AT_ONCE = 10;

/** Part of the page, not a modal: iOS cannot open a picker over a modal that is closing. */
export function AttachMenu({ onSend, onChoose }) {
    const { t } = useTranslation();
    const [attach] = useAction(async (picking) => {
        onChoose(null);
        for (const file of [await picking].flat().filter(Boolean))
            await onSend({ kind: file.kind, file });
    });
    const choices = [
        ['photo', 'images', () => attach(pickPhotos({ source: 'gallery', limit: PHOTOS_AT_ONCE }))],
        ['video', 'film', () => attach(pickVideo({ source: 'gallery' }))],
        ['audio', 'mic', () => onChoose('audio')],
        ['camera', 'camera', () => attach(pickPhotos({ source: 'camera' }))],
        ['film', 'videocam', () => attach(pickVideo({ source: 'camera' }))],
        ['location', 'location', () => onChoose('location')],
    ];
    return (
        <View style={styles.menu}>
            {choices.map(([name, icon, onPress]) => (
                <Touchable
                    key={name}
                    label={t(`chat.menu.${name}`)}
                    style={styles.choice}
                    onPress={onPress}
                >
                    <View style={styles.choiceDisc}>
                        <Icon name={icon} size={22} color="primary" />
                    </View>
                    <Text variant="caption" color="body" style={styles.choiceLabel}>
                        {t(`chat.menu.${name}`)}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}
