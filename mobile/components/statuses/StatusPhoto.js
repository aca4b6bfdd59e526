import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { recordStatusView } from '../../api/statuses';
import { PhotoStage } from '../media';
import { refreshStatuses } from './queries';
import { styles } from './styles/StatusPhoto.styles';

const HOLD_MS = 250;

/** A shortcut for fingers. The arrows and the pause button do the same for everyone. */
const Side = ({ onHold, ...props }) => (
    <Pressable
        accessible={false}
        tabIndex={-1}
        delayLongPress={HOLD_MS}
        onLongPress={() => onHold(true)}
        onPressOut={() => onHold(false)}
        {...props}
    />
);

/** A tap on the left goes back, one on the right goes on, and a hold pauses. */
export function StatusPhoto({ status, countsAsView, onLoad, onPrevious, onNext, onHold }) {
    const { t } = useTranslation();

    // A Status counts as viewed only once its photo is on the screen.
    function handleLoad() {
        onLoad();
        // If this fails the Status stays unseen, and the next look records it.
        if (countsAsView && !status.viewed) recordStatusView(status.id).catch(() => {});
    }

    return (
        <PhotoStage
            url={status.mediaUrl}
            label={t('statuses.open', { name: status.displayName })}
            cachePolicy="memory"
            onLoad={handleLoad}
            // It may have expired, in which case the fresh list drops it.
            onError={refreshStatuses}
        >
            <View aria-hidden style={styles.sides}>
                <Side style={styles.left} onPress={onPrevious} onHold={onHold} />
                <Side style={styles.right} onPress={onNext} onHold={onHold} />
            </View>
        </PhotoStage>
    );
}
