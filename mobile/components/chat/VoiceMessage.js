import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMediaSource } from '../../hooks/useMediaSource';
import { clockOf } from '../../utils/chat/words';
import { IconButton, Row, Text } from '../ui';
import { styles } from './styles/Bubble.styles';

function Controls({ isPlaying, playedMs = 0, durationMs, ink, onPress }) {
    const { t } = useTranslation();
    return (
        <Row style={styles.inset}>
            <IconButton
                icon={isPlaying ? 'pause' : 'play'}
                variant="primary"
                label={isPlaying ? t('chat.audio.pause') : t('chat.audio.play')}
                onPress={onPress}
            />
            <View style={styles.track}>
                <View
                    style={[
                        styles.played,
                        { width: `${Math.min(100, (100 * playedMs) / (durationMs || 1))}%` },
                    ]}
                />
            </View>
            <Text variant="figure" color={ink}>
                {clockOf(playedMs || durationMs)}
            </Text>
        </Row>
    );
}

function Player({ source, onEnd, ...look }) {
    const player = useAudioPlayer(source);
    const { playing, currentTime, didJustFinish, isLoaded } = useAudioPlayerStatus(player);
    useEffect(() => {
        player.play();
    }, [player]);
    useEffect(() => {
        if (didJustFinish) onEnd();
    }, [didJustFinish, onEnd]);

    function toggle() {
        // A player that could not load is dropped, so that the next tap tries afresh.
        if (!isLoaded) onEnd();
        else if (playing) player.pause();
        else player.play();
    }

    return (
        <Controls
            isPlaying={playing || !isLoaded}
            playedMs={currentTime * 1000}
            onPress={toggle}
            {...look}
        />
    );
}

/** Loads nothing until it is tapped. */
export function VoiceMessage({ url, ...look }) {
    const source = useMediaSource(url);
    // The source is fixed at the tap: a refreshed token must not restart the recording.
    const [playing, setPlaying] = useState(null);

    function play() {
        setAudioModeAsync({ playsInSilentMode: true }).catch(() => {});
        setPlaying(source);
    }

    if (!playing) return <Controls onPress={play} {...look} />;
    return <Player source={playing} onEnd={() => setPlaying(null)} {...look} />;
}
