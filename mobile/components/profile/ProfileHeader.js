import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCategories } from '../../hooks/useCatalog';
import { useFormat } from '../../hooks/useFormat';
import { StatusRing } from '../statuses';
import {
    Avatar,
    Card,
    ExpandableText,
    HeaderArt,
    Price,
    Rating,
    Row,
    Tag,
    Text,
    VerifiedBadge,
} from '../ui';
import { styles } from './styles/ProfileHeader.styles';

function Stat({ label, children }) {
    return (
        <View style={styles.stat}>
            <Text variant="caption">{label}</Text>
            {children}
        </View>
    );
}

export function ProfileHeader({ profile }) {
    const { t } = useTranslation();
    const format = useFormat();
    const { categoryOf } = useCategories();
    const { id, displayName, cityName, yearsExperience: years } = profile;
    const place =
        profile.locationMode === 'manual' ? t('person.somewhereIn', { place: cityName }) : cityName;
    return (
        <View style={styles.header}>
            <HeaderArt style={styles.banner} />
            <View style={styles.portrait}>
                <StatusRing userId={id} name={displayName}>
                    <Avatar name={displayName} url={profile.photoUrl} size={96} />
                </StatusRing>
            </View>
            <Row style={styles.middle}>
                <Text variant="title" role="heading" style={styles.words}>
                    {displayName}
                </Text>
                {profile.verified && <VerifiedBadge size={22} />}
            </Row>
            {profile.titles.length > 0 && (
                <Text style={styles.words}>{profile.titles.join(' · ')}</Text>
            )}
            <Text variant="caption" style={styles.words}>
                {[place, format.lastActive(profile.lastActiveAt)].filter(Boolean).join(' · ')}
            </Text>
            <Row wraps style={styles.middle}>
                {profile.categories.map(categoryOf).map(({ key, ...tag }) => (
                    <Tag key={key} {...tag} />
                ))}
            </Row>
            <Card style={styles.stats}>
                <Stat label={t('profile.rating')}>
                    <Rating average={profile.ratingAvg} count={profile.ratingCount} />
                </Stat>
                <Stat label={t('profile.experience')}>
                    <Text variant="figure">
                        {years === null ? '–' : t('person.years', { count: years })}
                    </Text>
                </Stat>
                <Stat label={t('profile.price')}>
                    <Price
                        min={profile.priceMin}
                        max={profile.priceMax}
                        currency={profile.currency}
                    />
                </Stat>
            </Card>
            <ExpandableText>{profile.bio}</ExpandableText>
        </View>
    );
}
