import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { currentPoint } from '../../services/location';
import { followPoint } from '../../stores/location';
import { goHome, useMapView } from '../../stores/mapView';
import { useUser } from '../../stores/session';
import { IconButton } from '../ui';

async function catchUpWithGps() {
    const { glide } = useMapView.getState();
    const hasMoved = await followPoint(await currentPoint());
    if (hasMoved && useMapView.getState().glide === glide) goHome();
}

/** Goes to the saved point at once, then on to a fresh GPS point if the person has moved. */
export function RecentreButton() {
    const { t } = useTranslation();
    const usesGps = useUser().locationMode === 'gps';
    const [locate, isLocating] = useAction(catchUpWithGps);

    function recentre() {
        goHome();
        if (usesGps && !isLocating) locate();
    }

    return (
        <IconButton
            icon="locate"
            variant="floating"
            color={isLocating ? 'muted' : 'primary'}
            label={t('location.recentre')}
            aria-busy={isLocating}
            onPress={recentre}
        />
    );
}
