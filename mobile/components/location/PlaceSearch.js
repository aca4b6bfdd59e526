import { MAX_PLACE_QUERY_LENGTH } from '@expert-market/domain/location';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStableCallback } from '../../hooks/useStableCallback';
import { describeError } from '../../utils/describeError';
import { Button, Labelled, Notice, SearchInput, Text, Working } from '../ui';
import { PlaceRow } from './PlaceRow';
import { styles } from './styles/PlaceSearch.styles';
import { MIN_SEARCH_LENGTH, usePlaces } from './usePlaces';

export function Searching() {
    return <Working label={useTranslation().t('location.searching')} />;
}

function Outcome({ search: { status, places, error, retry }, onPick, disabled }) {
    const { t } = useTranslation();
    if (status === 'short')
        return <Text variant="caption">{t('location.tooShort', { min: MIN_SEARCH_LENGTH })}</Text>;
    if (status === 'loading') return <Searching />;
    if (status === 'offline') return <Notice tone="neutral" message={t('location.offline')} />;
    if (status === 'failed') {
        return (
            <>
                <Notice tone="bad" message={describeError(error)} />
                <Button variant="link" label={t('actions.retry')} onPress={retry} />
            </>
        );
    }
    if (places.length === 0) {
        return (
            <View role="status" aria-live="polite">
                <Text variant="label">{t('location.noPlace')}</Text>
                <Text variant="caption">{t('location.noPlaceHint')}</Text>
            </View>
        );
    }
    return places.map((place) => (
        <PlaceRow key={place.id} place={place} disabled={disabled} onPress={() => onPick(place)} />
    ));
}

/**
 * Finds a city or region. The keyboard's search key takes the best match, once it is known.
 * `children` show under the box until something is typed.
 */
export function PlaceSearch({ onPick, disabled, autoFocus, children }) {
    const { t } = useTranslation();
    const [typed, setTyped] = useState('');
    const [submission, setSubmission] = useState(null);
    const search = usePlaces(typed);
    const bestId = search.places[0]?.id;
    const pickBest = useStableCallback(() => onPick(search.places[0]));

    useEffect(() => {
        if (submission && bestId) pickBest();
    }, [submission, bestId, pickBest]);

    function type(text) {
        setSubmission(null);
        setTyped(text);
    }

    return (
        <Labelled label={t('location.search')}>
            <SearchInput
                label={t('location.search')}
                placeholder={t('location.example')}
                autoFocus={autoFocus}
                maxLength={MAX_PLACE_QUERY_LENGTH}
                value={typed}
                onChangeText={type}
                onSubmitEditing={() => setSubmission({})}
            />
            {typed ? (
                <Outcome search={search} disabled={disabled} onPick={onPick} />
            ) : (
                <View style={styles.untyped}>{children}</View>
            )}
        </Labelled>
    );
}
