import { setAudioModeAsync } from 'expo-audio';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { create } from 'zustand';
import { colors } from '../../constants/theme';
import { useMediaSource } from '../../hooks/useMediaSource';
import { useIsOffline } from '../../stores/connection';
import { clockOf } from '../../utils/chat/words';
import { IconButton, Row, Text } from '../ui';
import { usePlayback } from './hooks/usePlayback';
import { styles } from './styles/Bubble.styles';

/** Which recording was started last. Only that one plays. */
const useLatest = create(() => ({ id: null }));

function Controls({ isStarting, isPlaying, playedMs = 0, durationMs, ink, toggle }) {
    const { t } = useTranslation();
    const isOn = isStarting || isPlaying;
    const share = Math.min(1, playedMs / (durationMs || 1));
    return (
        <Row style={styles.inset}>
            <IconButton
                icon={isOn ? 'pause' : 'play'}
                variant="primary"
                label={isOn ? t('chat.audio.pause') : t('chat.audio.play')}
                onPress={toggle}
            />
            <View style={styles.track}>
                <View style={[styles.played, { width: `${100 * share}%` }]} />
            </View>
            {isStarting ? (
                <ActivityIndicator aria-label={t('states.loading')} color={colors[ink]} />
            ) : (
                <Text variant="figure" color={ink}>
                    {clockOf(playedMs || durationMs)}
                </Text>
            )}
        </Row>
    );
}

function Player({ source, onEnd, ...look }) {
    return <Controls {...usePlayback(source, onEnd)} {...look} />;
}

/** Loads nothing until it is tapped. */
export function VoiceMessage({ url, ...look }) {
    const { t } = useTranslation();
    const id = useId();
    const isLatest = useLatest((latest) => latest.id === id);
    const isOffline = useIsOffline();
    const source = useMediaSource(url);
    // The source is fixed at the tap: a refreshed token must not restart the recording.
    const [playing, setPlaying] = useState(null);
    const [problem, setProblem] = useState(null);

    function play() {
        setAudioModeAsync({ playsInSilentMode: true }).catch(() => {});
        useLatest.setState({ id });
        setProblem(null);
        setPlaying(source);
    }

    function end({ isFailure }) {
        setPlaying(null);
        if (isFailure) setProblem(isOffline ? 'errors.OFFLINE' : 'chat.audio.failed');
    }

    if (playing && isLatest) return <Player source={playing} onEnd={end} {...look} />;
    return (
        <>
            <Controls toggle={play} {...look} />
            {problem && (
                <Text variant="caption" color={look.ink} role="alert" style={styles.words}>
                    {t(problem)}
                </Text>
            )}
        </>
    );
}
