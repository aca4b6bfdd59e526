import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openInMaps } from '../../services/mapsApp';
import { previewUri } from '../../services/media';
import { showError } from '../../stores/feedback';
import { PointMap } from '../map/PointMap';
import { PhotoViewer, VideoView } from '../media';
import { Icon, Photo, Row, Text, Touchable } from '../ui';
import { styles } from './styles/Bubble.styles';
import { VoiceMessage } from './VoiceMessage';

const TALLEST = 3 / 4;
const WIDEST = 2;

function PhotoMessage({ url, thumbnailUrl = url, width, height }) {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(false);
    const aspectRatio = width / height || 1;
    return (
        <>
            <Touchable label={t('media.openPhoto')} onPress={() => setOpen(true)}>
                <Photo
                    url={thumbnailUrl}
                    style={[
                        styles.picture,
                        { aspectRatio: Math.min(WIDEST, Math.max(TALLEST, aspectRatio)) },
                    ]}
                />
            </Touchable>
            {isOpen && (
                <PhotoViewer
                    url={url}
                    thumbnailUrl={thumbnailUrl}
                    title={t('chat.kinds.photo')}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
}

function Pin({ lat, lng, ink }) {
    const { t } = useTranslation();
    return (
        <Touchable
            label={t('chat.pin.open')}
            onPress={() => openInMaps({ lat, lng }).catch(() => showError({ code: 'NO_MAPS_APP' }))}
        >
            <PointMap point={{ lat, lng }} label={t('chat.kinds.location')} />
            <Row style={styles.words}>
                <Icon name="navigate" size={16} color={ink} />
                <Text variant="label" color={ink}>
                    {t('chat.pin.open')}
                </Text>
            </Row>
        </Touchable>
    );
}

/** An unsent file, shown from the device's own copy. */
function useLocalMedia(file) {
    const [url, setUrl] = useState(null);
    const isWanted = Boolean(file) && url === null;
    useEffect(() => {
        if (isWanted) previewUri(file).then(setUrl, () => {});
    }, [file, isWanted]);
    return file && { ...file, url };
}

export function Attachment({ message, ink }) {
    const { kind, lat, lng, entry } = message;
    const media = useLocalMedia(entry?.file) ?? message.media;
    if (kind === 'location') return <Pin lat={lat} lng={lng} ink={ink} />;
    if (!media) return null;
    if (kind === 'photo') return <PhotoMessage {...media} />;
    if (kind === 'video')
        return (
            <VideoView
                url={media.url}
                width={media.width}
                height={media.height}
                durationMs={media.durationMs}
            />
        );
    return <VoiceMessage url={media.url} durationMs={media.durationMs} ink={ink} />;
}
