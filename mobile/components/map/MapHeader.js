import { useState } from 'react';
import { View } from 'react-native';
import { useIsOffline } from '../../stores/connection';
import { useMapAnswer } from '../../stores/mapAnswer';
import { applyFilters, useMapView, viewFor, visitPlace } from '../../stores/mapView';
import { useSavedExperts } from '../../stores/savedExperts';
import { savedIn } from '../../utils/map/savedExperts';
import { FilterButton, FilterChips, FilterSheet } from '../filters';
import { CityChip } from '../location/CityChip';
import { SearchBar } from '../search/SearchBar';
import { Row } from '../ui';
import { styles } from './styles/MapHeader.styles';

function MapFilterSheet({ filters, onClose }) {
    const isOffline = useIsOffline();
    const saved = useSavedExperts(({ experts }) => (isOffline ? experts : null));
    const findSaved = (bbox) => savedIn(saved, useMapAnswer.getState().answer, bbox, filters.q);
    return (
        <FilterSheet
            surface="map"
            filters={filters}
            viewFor={viewFor}
            findSaved={saved && findSaved}
            onApply={applyFilters}
            onClose={onClose}
        />
    );
}

export function MapHeader() {
    const filters = useMapView((view) => view.filters);
    const isFramed = useMapView((view) => view.bbox !== null);
    const [isFiltering, setFiltering] = useState(false);
    return (
        <View style={styles.header}>
            <Row style={styles.gutter}>
                <SearchBar
                    words={filters.q}
                    onWords={(q) => applyFilters({ ...filters, q })}
                    onCategory={(key) => applyFilters({ ...filters, q: null, category: [key] })}
                    onPlace={visitPlace}
                />
                <FilterButton filters={filters} onPress={() => setFiltering(true)} />
            </Row>
            <FilterChips
                surface="map"
                filters={filters}
                style={styles.gutter}
                onChange={applyFilters}
            >
                <CityChip />
            </FilterChips>
            {isFiltering && isFramed && (
                <MapFilterSheet filters={filters} onClose={() => setFiltering(false)} />
            )}
        </View>
    );
}
