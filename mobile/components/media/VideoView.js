import { useEvent } from 'expo';
import { VideoView as PlayerView, useVideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMediaSource } from '../../hooks/useMediaSource';
import { clockOf } from '../../utils/chat/words';
import { Icon, Text, Touchable } from '../ui';
import { styles } from './styles/VideoView.styles';

function Cover({ icon, label, words = label, onPress }) {
    return (
        <Touchable label={label} style={styles.cover} onPress={onPress}>
            <Icon name={icon} size={48} color="white" />
            <Text variant="caption" color="white" style={styles.words}>
                {words}
            </Text>
        </Touchable>
    );
}

function Player({ source, onRetry }) {
    const { t } = useTranslation();
    const player = useVideoPlayer(source);
    const { status } = useEvent(player, 'statusChange', { status: player.status });
    useEffect(() => {
        player.play();
    }, [player]);
    if (status === 'error')
        return <Cover icon="refresh-circle" label={t('media.videoFailed')} onPress={onRetry} />;
    return (
        <PlayerView
            player={player}
            nativeControls
            playsInline
            contentFit="contain"
            style={styles.video}
        />
    );
}

/** Loads nothing until it is tapped, so that a long conversation costs no data or decoders. */
export function VideoView({ url, width, height, durationMs }) {
    const { t } = useTranslation();
    const source = useMediaSource(url);
    // The source is fixed at the tap: a refreshed token must not restart the video.
    const [playing, setPlaying] = useState(null);
    const play = () => setPlaying({ source, attempt: (playing?.attempt ?? 0) + 1 });
    const aspectRatio = width && height ? Math.max(width / height, 3 / 4) : 16 / 9;
    return (
        <View style={[styles.frame, { aspectRatio }]}>
            {playing ? (
                <Player key={playing.attempt} source={playing.source} onRetry={play} />
            ) : (
                <Cover
                    icon="play-circle"
                    label={t('media.playVideo')}
                    words={durationMs ? clockOf(durationMs) : undefined}
                    onPress={play}
                />
            )}
        </View>
    );
}
