import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../stores/session';
import { Chip } from '../ui';
import { styles } from './styles/CityChip.styles';

export function CityChip() {
    const { t } = useTranslation();
    const { cityName, locationMode } = useUser();
    return (
        <Chip
            icon={locationMode === 'gps' ? 'navigate' : 'location'}
            trailingIcon="chevron-down"
            text={cityName}
            label={t('location.change', { place: cityName })}
            style={styles.chip}
            onPress={() => router.push('/location')}
        />
    );
}
