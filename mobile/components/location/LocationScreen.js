import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { confirm } from '../../stores/feedback';
import { gpsChoice, placeChoice, saveLocation } from '../../stores/location';
import { changeHome, useMapView } from '../../stores/mapView';
import { useUser } from '../../stores/session';
import { goBack } from '../../utils/navigation';
import { Card, Content, Fill, Icon, Notice, Row, Screen, Text, Working } from '../ui';
import { GpsButton, GpsFailure } from './GpsButton';
import { PlaceSearch } from './PlaceSearch';

function showNewHome() {
    // Choosing the same city again must also bring back a map that was panned away.
    if (useMapView.getState().camera) changeHome();
    goBack();
}

export function LocationScreen() {
    const { t } = useTranslation();
    const { cityName, locationMode, profile } = useUser();
    const [save, isSaving] = useAction(saveLocation);
    const [gpsError, setGpsError] = useState(null);

    async function choose(choice, message) {
        const question = {
            icon: 'location',
            title: t('location.movePinTitle'),
            message,
            confirmLabel: t('location.movePin'),
        };
        if (!profile.expertMode || (await confirm(question)))
            save(choice, { onSuccess: showNewHome });
    }

    function takePoint(point) {
        setGpsError(null);
        choose(gpsChoice(point), t('location.movePinToGps'));
    }

    return (
        <Screen title={t('location.title')}>
            <Content>
                {isSaving && <Working label={t('states.saving')} />}
                <PlaceSearch
                    disabled={isSaving}
                    onPick={(place) =>
                        choose(placeChoice(place), t('location.movePinTo', { place: place.name }))
                    }
                >
                    <GpsButton disabled={isSaving} onPoint={takePoint} onFailure={setGpsError} />
                    {gpsError && <GpsFailure error={gpsError} />}
                    <Card>
                        <Row gap="md">
                            <Icon
                                name={locationMode === 'gps' ? 'navigate' : 'location'}
                                size={24}
                                color="primary"
                            />
                            <Fill>
                                <Text variant="heading">{cityName}</Text>
                                <Text variant="caption">{t(`location.modes.${locationMode}`)}</Text>
                            </Fill>
                        </Row>
                    </Card>
                    {profile.expertMode && <Notice message={t('location.pinFollows')} />}
                </PlaceSearch>
            </Content>
        </Screen>
    );
}
