import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { revealExpert, setListOpen, setMapSize, useMapView } from '../../stores/mapView';
import { Notice, useStatusBar } from '../ui';
import { hasMap } from './canvas/hasMap';
import { ExpertList } from './ExpertList';
import { ListSheet, PEEK_HEIGHT } from './ListSheet';
import { LiveMap } from './LiveMap';
import { MapFoot } from './MapFoot';
import { MapHeader } from './MapHeader';
import { MapSession } from './MapSession';
import { openProfile } from './Preview';
import { styles } from './styles/MapScreen.styles';
import { ViewSummary } from './ViewSummary';

const WIDE_FROM = 900;
const TALL_FROM = 660;
/** With no map to measure, the list covers about 25 km each way round the viewer. */
const UNSEEN_MAP = { width: 3700, height: 3700 };

function measure({ nativeEvent: { layout } }) {
    // A tab in the background has no size.
    if (layout.width > 0 && layout.height > 0)
        setMapSize({ width: layout.width, height: layout.height });
}

function pickOnPhone(expert) {
    setListOpen(false);
    revealExpert(expert);
}

function ListOnly({ reason }) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    useEffect(() => setMapSize(UNSEEN_MAP), []);
    return (
        <View style={[styles.listOnly, { paddingTop: insets.top }]}>
            <MapHeader />
            <Notice message={t(`map.noMap.${reason}`)} style={styles.notice} />
            <ViewSummary />
            <ExpertList onPick={openProfile} />
        </View>
    );
}

// One tree for both widths, so that turning a tablet does not load the map again.
function MapWithList({ onUnavailable }) {
    const insets = useSafeAreaInsets();
    const { width, height } = useWindowDimensions();
    const isWide = width >= WIDE_FROM;
    const isCovered = useMapView((view) => view.isListOpen) && !isWide;
    // On a short screen, the search bar and the preview would leave no room for the selected pin.
    const isPreviewing = useMapView((view) => view.selected !== null) && !isCovered;
    const hidesHeader = isPreviewing && height < TALL_FROM;
    const [headerHeight, setHeaderHeight] = useState(0);
    return (
        <View style={styles.split}>
            {isWide ? (
                <View style={[styles.panel, { paddingTop: insets.top }]}>
                    <MapHeader />
                    <ViewSummary />
                    <ExpertList onPick={revealExpert} />
                </View>
            ) : (
                <View
                    aria-hidden={hidesHeader}
                    inert={hidesHeader}
                    style={[
                        styles.floatingHeader,
                        hidesHeader && styles.hidden,
                        { paddingTop: insets.top },
                    ]}
                    onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
                >
                    <MapHeader />
                </View>
            )}
            <View style={styles.stage}>
                <View
                    testID="map-frame"
                    aria-hidden={isCovered}
                    inert={isCovered}
                    style={[styles.map, !isWide && { marginBottom: PEEK_HEIGHT }]}
                    onLayout={measure}
                >
                    <LiveMap onUnavailable={onUnavailable} />
                    <View style={[styles.foot, !isWide && { top: headerHeight }]}>
                        <MapFoot isWide={isWide} />
                    </View>
                </View>
                {!isWide && <ListSheet top={headerHeight} onPick={pickOnPhone} />}
            </View>
        </View>
    );
}

export function MapScreen() {
    const [noMapReason, setNoMapReason] = useState(hasMap() ? null : 'noKey');
    useStatusBar('dark');
    return (
        <View style={styles.screen}>
            <MapSession />
            {noMapReason ? (
                <ListOnly reason={noMapReason} />
            ) : (
                <MapWithList onUnavailable={() => setNoMapReason('failed')} />
            )}
        </View>
    );
}
