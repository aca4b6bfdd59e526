import { useTranslation } from 'react-i18next';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { isPassing } from '../../api/http';
import { useIsOffline } from '../../stores/connection';
import { useMapAnswer } from '../../stores/mapAnswer';
import { applyFilters, useMapView } from '../../stores/mapView';
import { describeError } from '../../utils/describeError';
import { Button, Card, Notice } from '../ui';
import { EmptyView } from './EmptyView';
import { useShownMarkers } from './hooks/useLiveMarkers';
import { MapControls } from './MapControls';
import { Preview } from './Preview';
import { styles } from './styles/MapFoot.styles';

/** On a shorter screen the controls give their room to the card. */
const TALL_FROM = 700;

function Failure({ error }) {
    const { t } = useTranslation();
    return (
        <Card style={styles.card}>
            <Notice tone="bad" message={describeError(error)} />
            {!isPassing(error) && (
                <Button
                    variant="tinted"
                    label={t('map.clearFilters')}
                    onPress={() => applyFilters({})}
                />
            )}
        </Card>
    );
}

/** What floats over the foot of the map: its controls, and one card. */
export function MapFoot({ isWide }) {
    const selected = useMapView((view) => view.selected);
    const isListOpen = useMapView((view) => view.isListOpen);
    const error = useMapAnswer((state) => state.error);
    const isOffline = useIsOffline();
    const { total } = useShownMarkers();
    const isTall = useWindowDimensions().height >= TALL_FROM;
    if (isListOpen && !isWide) return null;

    let card = null;
    if (selected) card = <Preview selected={selected} style={isWide && styles.inCorner} />;
    else if (error && error.code !== 'OFFLINE') card = <Failure error={error} />;
    else if (total === 0 && !isOffline && !isWide) {
        card = (
            <ScrollView style={[styles.card, styles.empty]}>
                <EmptyView isCompact />
            </ScrollView>
        );
    }
    return (
        <>
            {(isWide || !card || (isTall && !selected)) && (
                <View style={isWide ? styles.behind : styles.above}>
                    <MapControls />
                </View>
            )}
            {card}
        </>
    );
}
