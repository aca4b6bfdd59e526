import { matchesWords, searchTerms, searchText } from '@expert-market/domain/wordSearch';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCatalog, useCategories } from '../../hooks/useCatalog';
import { useIsOffline } from '../../stores/connection';
import { describeError } from '../../utils/describeError';
import { PlaceRow, SuggestionRow } from '../location/PlaceRow';
import { Searching } from '../location/PlaceSearch';
import { MIN_SEARCH_LENGTH, usePlaces } from '../location/usePlaces';
import { Button, Chip, ChipGroup, Notice, Row, Text } from '../ui';
import { styles } from './styles/Suggestions.styles';

const MOST_PLACES = 5;

function Group({ title, action, children }) {
    return (
        <View role="group" aria-label={title}>
            <Row style={styles.head}>
                <Text variant="tag" color="muted">
                    {title}
                </Text>
                {action}
            </Row>
            {children}
        </View>
    );
}

/** The categories that the words name in any language. With no words, all of them. */
function useNamedCategories(words) {
    const { categories } = useCatalog();
    const { categoryOf } = useCategories();
    const terms = searchTerms(words);
    return categories
        .filter(({ labels }) => matchesWords(terms, searchText(...Object.values(labels))))
        .map(({ key }) => categoryOf(key));
}

export function Suggestions({ words, recent, onForget, onWords, onCategory, onPlace }) {
    const { t } = useTranslation();
    const isOffline = useIsOffline();
    const { status, places, error } = usePlaces(words);
    const isShort = status === 'short';
    const categories = useNamedCategories(words);
    const earlier = recent.filter((other) => matchesWords(searchTerms(words), searchText(other)));

    return (
        <>
            {isOffline && (
                <Notice tone="neutral" icon="cloud-offline" message={t('search.offline')} />
            )}
            {isShort && words !== '' && (
                <Text variant="caption">{t('location.tooShort', { min: MIN_SEARCH_LENGTH })}</Text>
            )}
            {!isShort && (
                <SuggestionRow
                    icon="search"
                    label={t('search.forWords', { words })}
                    onPress={() => onWords(words)}
                />
            )}
            {earlier.length > 0 && (
                <Group
                    title={t('search.recent')}
                    action={
                        <Button
                            variant="link"
                            label={t('search.forget')}
                            style={styles.forget}
                            onPress={onForget}
                        />
                    }
                >
                    <ChipGroup>
                        {earlier.map((other) => (
                            <Chip
                                key={other}
                                icon="time-outline"
                                label={other}
                                style={styles.chip}
                                onPress={() => onWords(other)}
                            />
                        ))}
                    </ChipGroup>
                </Group>
            )}
            {categories.length > 0 && (
                <Group title={t('search.categories')}>
                    <ChipGroup>
                        {categories.map(({ key, ...chip }) => (
                            <Chip key={key} onPress={() => onCategory(key)} {...chip} />
                        ))}
                    </ChipGroup>
                </Group>
            )}
            {places.length > 0 && (
                <Group title={t('search.places')}>
                    {places.slice(0, MOST_PLACES).map((place) => (
                        <PlaceRow key={place.id} place={place} onPress={() => onPlace(place)} />
                    ))}
                </Group>
            )}
            {status === 'loading' && !isOffline && <Searching />}
            {status === 'failed' && !isOffline && (
                <Notice tone="bad" message={describeError(error)} />
            )}
            {status === 'done' && places.length + categories.length === 0 && (
                <Text variant="caption" role="status">
                    {t('search.nothing')}
                </Text>
            )}
        </>
    );
}
