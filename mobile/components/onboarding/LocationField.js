import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { gpsChoice, placeChoice } from '../../stores/location';
import { useField } from '../form';
import { GpsButton, GpsFailure } from '../location/GpsButton';
import { describePlace } from '../location/PlaceRow';
import { PlaceSearch } from '../location/PlaceSearch';
import { Button, Labelled, Notice, Sheet } from '../ui';
import { styles } from './styles/LocationField.styles';

function Choices({ onChoose }) {
    const { t } = useTranslation();
    const [search, setSearch] = useState(null);
    const takePoint = (point) => onChoose({ choice: gpsChoice(point) });
    const takePlace = (place) => onChoose({ choice: placeChoice(place), place });
    return (
        <View style={styles.choices}>
            <GpsButton onPoint={takePoint} onFailure={(gpsError) => setSearch({ gpsError })} />
            <Button
                variant="secondary"
                icon="search"
                label={t('location.chooseCity')}
                onPress={() => setSearch({})}
            />
            {search && (
                <Sheet isTall title={t('location.chooseCity')} onClose={() => setSearch(null)}>
                    <PlaceSearch autoFocus onPick={takePlace}>
                        {search.gpsError && <GpsFailure error={search.gpsError} />}
                    </PlaceSearch>
                </Sheet>
            )}
        </View>
    );
}

/** GPS or a city. When GPS fails, the city search opens by itself. */
export function LocationField({ form, name }) {
    const { t } = useTranslation();
    const { value, onChange, problem } = useField(form, name);
    return (
        <Labelled label={t('onboarding.location')} hint={t('onboarding.privacy')} problem={problem}>
            {value ? (
                <View>
                    <Notice
                        tone="good"
                        message={
                            value.place ? describePlace(value.place) : t('onboarding.gpsFound')
                        }
                    />
                    <Button
                        variant="link"
                        label={t('onboarding.changeLocation')}
                        onPress={() => onChange(null)}
                    />
                </View>
            ) : (
                <Choices onChoose={onChange} />
            )}
        </Labelled>
    );
}
