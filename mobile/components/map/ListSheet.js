import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { setListOpen, useMapView } from '../../stores/mapView';
import { ExpertList } from './ExpertList';
import { useBackButton } from './hooks/useBackButton';
import { styles } from './styles/ListSheet.styles';
import { ViewSummary } from './ViewSummary';

export const PEEK_HEIGHT = 76;
const SNAP_POINTS = [PEEK_HEIGHT, '100%'];
const DRAG_FROM = [-8, 8];

// The library's own background tells screen readers that it is a slider.
const Ground = ({ style }) => <View style={[style, styles.ground]} />;

function Handle() {
    const isOpen = useMapView((view) => view.isListOpen);
    return (
        <View style={{ minHeight: PEEK_HEIGHT }}>
            <View style={styles.grip} />
            <ViewSummary isOpen={isOpen} onToggle={() => setListOpen(!isOpen)} />
        </View>
    );
}

const closeList = () => setListOpen(false);

/** The list, pulled up over the map as far as `top`. */
export function ListSheet({ top, onPick }) {
    const sheet = useRef(null);
    const isOpen = useMapView((view) => view.isListOpen);
    const [restsOpen, setRestsOpen] = useState(false);

    useEffect(() => sheet.current?.snapToIndex(isOpen ? 1 : 0), [isOpen]);
    useBackButton(isOpen, closeList);

    return (
        <BottomSheet
            ref={sheet}
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            snapPoints={SNAP_POINTS}
            topInset={top}
            animateOnMount={false}
            enableDynamicSizing={false}
            enableContentPanningGesture={false}
            enableOverDrag={false}
            activeOffsetY={DRAG_FROM}
            backgroundComponent={Ground}
            handleComponent={Handle}
            onAnimate={(from, to) => from >= 0 && from !== to && setListOpen(to === 1)}
            onChange={(index) => {
                setRestsOpen(index === 1);
                if ((index === 1) !== restsOpen) setListOpen(index === 1);
            }}
        >
            {(isOpen || restsOpen) && <ExpertList onPick={onPick} />}
        </BottomSheet>
    );
}
