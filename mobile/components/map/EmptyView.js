import { CLEARED } from '@expert-market/domain/filterRules';
import { wordsOf } from '@expert-market/domain/text';
import { useTranslation } from 'react-i18next';
import { applyFilters, takeWayOut, useMapView, visitPlace } from '../../stores/mapView';
import { WayOut, WaysOut } from '../filters';
import { usePlaces } from '../location/usePlaces';

const spelling = (text) => wordsOf(text).join(' ');

/** People type a town into the search box and send it as words. */
function TypedPlace({ words }) {
    const { t } = useTranslation();
    const place = usePlaces(words).places.find(({ name }) => spelling(name) === spelling(words));
    if (!place) return null;
    return (
        <WayOut
            icon="location"
            label={t('waysOut.place', { place: `${place.name}, ${place.countryName}` })}
            onPress={() => visitPlace(place, CLEARED.q)}
        />
    );
}

export function EmptyView({ isCompact }) {
    const filters = useMapView((view) => view.filters);
    const bbox = useMapView((view) => view.bbox);
    return (
        <WaysOut
            surface="map"
            filters={filters}
            bbox={bbox}
            isCompact={isCompact}
            onTake={takeWayOut}
            onReset={() => applyFilters({})}
        >
            {filters.q ? <TypedPlace key={filters.q} words={filters.q} /> : null}
        </WaysOut>
    );
}
