import { createURL } from 'expo-linking';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { shareLink } from '../../services/shareLink';
import { useConnectionStatus } from '../../stores/connection';
import { showToast } from '../../stores/feedback';
import { useMapAnswer } from '../../stores/mapAnswer';
import { useMapView } from '../../stores/mapView';
import { useUser } from '../../stores/session';
import { toLink } from '../../utils/map/link';
import { Fill, Icon, IconButton, Row, Text, Touchable } from '../ui';
import { useShownMarkers } from './hooks/useLiveMarkers';
import { styles } from './styles/ViewSummary.styles';

const AGE_TICK_MS = 30_000;
const TAP_SLOP = 8;

function SavedAge({ asOf }) {
    'use no memo'; // The words change with the clock, which the compiler cannot see.
    const { t } = useTranslation();
    const format = useFormat();
    const [, tick] = useState(0);
    useEffect(() => {
        const timer = setInterval(() => tick(Date.now()), AGE_TICK_MS);
        return () => clearInterval(timer);
    }, []);
    return t('map.status.saved', { age: format.age(asOf) });
}

/** "Live" only while the server is really sending changes to what is shown. */
function useMapStatus() {
    const connection = useConnectionStatus();
    const isWatched = useMapAnswer((state) => state.isWatched);
    return connection === 'live' && !isWatched ? 'reconnecting' : connection;
}

function useCountText(status) {
    const { t } = useTranslation();
    const format = useFormat();
    const { total } = useShownMarkers();
    const hasFailed = useMapAnswer(({ error }) => error !== null);
    const count = { count: total ?? 0, shown: format.number(total ?? 0) };
    if (status === 'offline') return t('map.count.saved', count);
    if (total === null) return hasFailed ? t('states.failed') : t('map.count.searching');
    return total === 0 ? t('map.count.none') : t('map.count.here', count);
}

function ShareButton() {
    const { t } = useTranslation();
    const user = useUser();
    async function share() {
        // On the web, createURL would encode the parameters twice.
        const url = `${createURL('/')}?${new URLSearchParams(toLink(useMapView.getState(), user))}`;
        const outcome = await shareLink(url).catch(() => 'failed');
        if (outcome === 'copied') showToast(t('map.linkCopied'));
        if (outcome === 'failed') showToast(t('map.shareFailed'), { tone: 'bad' });
    }
    return (
        <IconButton icon="share-social" variant="filled" label={t('map.share')} onPress={share} />
    );
}

/** The bar follows a mouse that drags it, so a browser ends that drag with a click on it. */
function useTap(onTap) {
    const startY = useRef(undefined);
    return {
        onPressIn({ nativeEvent }) {
            startY.current = nativeEvent.pageY;
        },
        onPress(event) {
            const wasDragged = Math.abs(event?.nativeEvent.pageY - startY.current) > TAP_SLOP;
            startY.current = undefined;
            if (!wasDragged) onTap();
        },
    };
}

/** The count and how fresh it is. With `onToggle`, it opens and closes the list. */
export function ViewSummary({ isOpen, onToggle }) {
    const { t } = useTranslation();
    const status = useMapStatus();
    const count = useCountText(status);
    const asOf = useMapAnswer(({ answer }) => status === 'offline' && answer?.asOf);
    const state = t(`map.status.${status}`);

    const tap = useTap(onToggle);

    const words = (
        <Fill aria-live="polite">
            <Text variant="heading" numberOfLines={1} testID="map-count">
                {count}
            </Text>
            <Row gap="xs">
                <View style={[styles.dot, styles[status]]} />
                <Text variant="caption" numberOfLines={1} testID="map-status" style={styles.status}>
                    {asOf ? <SavedAge asOf={asOf} /> : state}
                </Text>
            </Row>
        </Fill>
    );
    return (
        <Row style={styles.summary}>
            {onToggle ? (
                <Touchable
                    label={`${count}, ${state}. ${isOpen ? t('map.list.hide') : t('map.list.show')}`}
                    aria-expanded={isOpen}
                    style={styles.toggle}
                    {...tap}
                >
                    {words}
                    <View style={styles.toggleDisc}>
                        <Icon name={isOpen ? 'map' : 'list'} size={22} color="primaryInk" />
                    </View>
                </Touchable>
            ) : (
                words
            )}
            <ShareButton />
        </Row>
    );
}
