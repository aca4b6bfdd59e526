import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colorOfCategory } from '../../constants/mapTheme';
import { useCategories, usePrice } from '../../hooks/useCatalog';
import { useFormat } from '../../hooks/useFormat';
import { Avatar, Fill, Icon, Rating, Row, Text, VerifiedBadge } from '../ui';
import { styles } from './styles/ExpertSummary.styles';

function whereabouts({ precision, distanceKm = null, cityName, countryCode }, t, format) {
    if (precision === 'city' && cityName) return t('person.somewhereIn', { place: cityName });
    const place = [cityName, countryCode].filter(Boolean).join(', ');
    if (distanceKm === null) return place;
    const distance = format.distance(distanceKm);
    // Far away, the place says more than the distance.
    if (distanceKm > 200 && place) return `${place} · ${format.distance(Math.round(distanceKm))}`;
    return precision === 'exact' ? distance : t('expert.about', { distance });
}

/** A card or a bare pin in words. `spoken` is all of it, for a control's label. */
export function useExpertFacts(expert, shownIn) {
    const { t } = useTranslation();
    const format = useFormat();
    const { categoryOf } = useCategories();
    const { displayName, titles, title, categories, ratingCount, yearsExperience } = expert;
    const { priceMin: min, priceMax: max, currency } = expert;
    const { price, approximately } = usePrice({ min, max, currency, shownIn });
    const category = categories.length > 0 ? categoryOf(categories[0]) : null;
    const work = titles?.join(' · ') || title || category?.label;
    const years = yearsExperience === null ? null : t('person.years', { count: yearsExperience });
    const where = whereabouts(expert, t, format);
    const rating = ratingCount
        ? t('person.rating', { rating: format.rating(expert.ratingAvg), count: ratingCount })
        : t('person.unrated');
    const badge = expert.verified && t('person.verified');
    const spoken = [displayName, badge, work, rating, years, price, where]
        .filter(Boolean)
        .join(', ');
    return { category, work, years, where, price, approximately, spoken };
}

function Fact({ icon, text }) {
    if (!text) return null;
    return (
        <View style={styles.fact}>
            <Icon name={icon} size={14} color="muted" />
            <Text variant="caption" color="body" style={styles.shrinks}>
                {text}
            </Text>
        </View>
    );
}

/** Who an expert is, where, and at what price. `corner` and `besidePrice` hold controls. */
export function ExpertSummary({ expert, facts, showsActivity, corner, besidePrice }) {
    const { t } = useTranslation();
    const format = useFormat();
    const { category, work, years, where, price, approximately } = facts;
    return (
        <>
            <Row gap="md" alignsTop>
                <View>
                    <Avatar
                        name={expert.displayName}
                        url={expert.thumbnailUrl ?? expert.photoUrl}
                    />
                    {category && (
                        <View
                            style={[
                                styles.category,
                                { backgroundColor: colorOfCategory(category.key) },
                            ]}
                        >
                            <Icon name={category.icon} size={12} color="white" />
                        </View>
                    )}
                </View>
                <Fill>
                    <Row gap="xs">
                        <Text variant="heading" numberOfLines={1} style={styles.shrinks}>
                            {expert.displayName}
                        </Text>
                        {expert.verified && <VerifiedBadge />}
                    </Row>
                    {work ? <Text numberOfLines={2}>{work}</Text> : null}
                </Fill>
                {corner}
            </Row>
            <View style={styles.facts}>
                <Rating average={expert.ratingAvg} count={expert.ratingCount} />
                <Fact icon="ribbon-outline" text={years} />
                <Fact icon="location-outline" text={where} />
                {showsActivity && expert.lastActiveAt && (
                    <Fact icon="time-outline" text={format.lastActive(expert.lastActiveAt)} />
                )}
            </View>
            <Row gap="xs">
                <View style={styles.price}>
                    <Text variant={price ? 'figure' : 'caption'}>{price ?? t('price.none')}</Text>
                    {approximately && <Text variant="caption">{approximately}</Text>}
                </View>
                {besidePrice}
            </Row>
        </>
    );
}
