import { DISTANCE_STEPS } from '@expert-market/domain/facets';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useUser } from '../../stores/session';
import { limitPosition } from '../../utils/filters/scale';
import { Text } from '../ui';
import { Criterion } from './Criterion';
import { Slider } from './Slider';

export function DistanceFilter({ value, onChange }) {
    const { t } = useTranslation();
    const format = useFormat();
    const { cityName, locationMode } = useUser();
    const label = t('filters.distance');
    const text = value
        ? t('filters.within', { distance: format.distance(value) })
        : t('filters.any');
    return (
        <Criterion title={label} value={text}>
            <Slider
                name="distance-slider"
                thumbs={[{ label, text, position: limitPosition(value, DISTANCE_STEPS) }]}
                end={DISTANCE_STEPS.length}
                onMove={(_thumb, stop) => onChange({ distance: DISTANCE_STEPS[stop] ?? null })}
            />
            <Text variant="caption">
                {locationMode === 'gps'
                    ? t('filters.fromYou')
                    : t('filters.fromCity', { place: cityName })}
            </Text>
        </Criterion>
    );
}
