import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, View } from 'react-native';
import { useStableCallback } from '../../hooks/useStableCallback';
import { Row } from '../ui';
import { styles } from './styles/StatusSteps.styles';

const SHOWN_MS = 5000;

/** Fills while it runs, and goes on from where it was paused. */
function Countdown({ isRunning, onEnd }) {
    const [share] = useState(() => new Animated.Value(0));
    const spentMs = useRef(0);
    const end = useStableCallback(onEnd);

    useEffect(() => {
        if (!isRunning) return undefined;
        const startedAt = Date.now();
        const duration = Math.max(0, SHOWN_MS - spentMs.current);
        const timing = { toValue: 1, duration, easing: Easing.linear, useNativeDriver: true };
        const filling = Animated.timing(share, timing);
        filling.start(({ finished }) => finished && end());
        return () => {
            filling.stop();
            spentMs.current += Date.now() - startedAt;
        };
    }, [isRunning, share, end]);

    return <Animated.View style={[styles.fill, { transform: [{ scaleX: share }] }]} />;
}

/** A bar for each Status. That of the one on show counts down to the next; the last has none. */
export function StatusSteps({ statuses, index, ...countdown }) {
    const { t } = useTranslation();
    const total = statuses.length;
    const isCounting = (position) => position === index && index < total - 1;
    return (
        <Row
            accessible
            role="img"
            aria-label={t('statuses.position', { number: index + 1, total })}
            gap="xs"
        >
            {statuses.map(({ id }, position) => (
                <View key={id} style={styles.step}>
                    {isCounting(position) ? (
                        <Countdown {...countdown} />
                    ) : (
                        position <= index && <View style={styles.fill} />
                    )}
                </View>
            ))}
        </Row>
    );
}
