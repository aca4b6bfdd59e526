import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { gpsChoice, placeChoice } from '../../stores/location';
import { useField } from '../form';
import { GpsButton } from '../location/GpsButton';
import { describePlace } from '../location/PlaceRow';
import { PlaceSearch } from '../location/PlaceSearch';
import { Button, Labelled, Notice } from '../ui';
import { styles } from './styles/LocationField.styles';

/** GPS or a city. When GPS fails, the city search opens by itself. */
export function LocationField({ form, name }) {
    const { t } = useTranslation();
    const { value, onChange, problem } = useField(form, name);
    const [isSearching, setSearching] = useState(false);
    const search = () => setSearching(true);
    return (
        <Labelled label={t('onboarding.location')} hint={t('onboarding.privacy')} problem={problem}>
            {value ? (
                <View>
                    <Notice tone="good" message={value.description} />
                    <Button
                        variant="link"
                        label={t('onboarding.changeLocation')}
                        onPress={() => onChange(null)}
                    />
                </View>
            ) : (
                <View style={styles.choices}>
                    <GpsButton
                        onPoint={(point) =>
                            onChange({
                                choice: gpsChoice(point),
                                description: t('onboarding.gpsFound'),
                            })
                        }
                        onFailure={search}
                    />
                    {isSearching ? (
                        <PlaceSearch
                            autoFocus
                            onPick={(place) =>
                                onChange({
                                    choice: placeChoice(place),
                                    description: describePlace(place),
                                })
                            }
                        />
                    ) : (
                        <Button
                            variant="secondary"
                            icon="search"
                            label={t('location.chooseCity')}
                            onPress={search}
                        />
                    )}
                </View>
            )}
        </Labelled>
    );
}
