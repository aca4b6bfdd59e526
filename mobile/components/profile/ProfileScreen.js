import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile, useReviews } from '../../hooks/useProfile';
import { useUser } from '../../stores/session';
import { MessageButton } from '../chat/MessageButton';
import { RecordScreen } from '../listings/RecordScreen';
import { ReviewCard } from '../reviews/ReviewCard';
import { ReportButton } from '../safety/ReportButton';
import { Button, Card, Chip, ChipGroup, Fill, PagedList, Price, Row, Screen, Text } from '../ui';
import { Portfolio } from './Portfolio';
import { ProfileHeader } from './ProfileHeader';
import { SECTION_ICONS } from './sectionIcons';
import { styles } from './styles/ProfileScreen.styles';

function ServiceCard({ service: { name, description, price, priceUnit }, currency }) {
    const { t } = useTranslation();
    return (
        <Card>
            <Text variant="label">{name}</Text>
            {description ? <Text>{description}</Text> : null}
            <Row wraps alignsTop>
                {price !== null && <Price min={price} max={price} currency={currency} />}
                <Text variant="caption">{t(`profile.units.${priceUnit}`)}</Text>
            </Row>
        </Card>
    );
}

function CredentialCard({ credential: { title, issuer, year } }) {
    return (
        <Card>
            <Text variant="label">{title}</Text>
            <Text>{[issuer, year].filter(Boolean).join(' · ')}</Text>
        </Card>
    );
}

function Actions({ id }) {
    const { t } = useTranslation();
    if (useUser().id === id)
        return (
            <Button
                icon="create"
                label={t('me.edit')}
                onPress={() => router.push('/profile/edit')}
            />
        );
    return (
        <Row>
            <Fill share={2}>
                <Button
                    variant="secondary"
                    label={t('reviews.review')}
                    onPress={() => router.push(`/profiles/${id}/review`)}
                />
            </Fill>
            <Fill share={3}>
                <MessageButton userId={id} contextType="profile" contextId={id} />
            </Fill>
        </Row>
    );
}

function Profile({ query, profile, firstTab }) {
    const { t } = useTranslation();
    const [tab, setTab] = useState(Object.hasOwn(SECTION_ICONS, firstTab) ? firstTab : 'services');
    const reviews = useReviews(profile.id);
    const whole = (items) => ({ ...query, items, loadMore() {} });
    const [list, renderItem] = {
        services: [
            whole(profile.services),
            (service) => <ServiceCard service={service} currency={profile.currency} />,
        ],
        // All the photos are one row of the list.
        portfolio: [
            whole(profile.portfolio.slice(0, 1)),
            () => <Portfolio items={profile.portfolio} />,
        ],
        credentials: [
            whole(profile.credentials),
            (credential) => <CredentialCard credential={credential} />,
        ],
        reviews: [reviews, (review) => <ReviewCard review={review} />],
    }[tab];

    return (
        <Screen
            title={t('profile.title')}
            actions={
                <ReportButton
                    targetType="profile"
                    targetId={profile.id}
                    ownerId={profile.id}
                    ownerName={profile.displayName}
                />
            }
            footer={<Actions id={profile.id} />}
        >
            <PagedList
                query={list}
                renderItem={renderItem}
                empty={{ icon: SECTION_ICONS[tab], title: t(`profile.empty.${tab}`) }}
                header={
                    <View style={styles.top}>
                        <ProfileHeader profile={profile} />
                        <ChipGroup role="tablist" aria-label={t('profile.title')}>
                            {Object.keys(SECTION_ICONS).map((name) => (
                                <Chip
                                    key={name}
                                    role="tab"
                                    label={t(`profile.sections.${name}`)}
                                    isSelected={name === tab}
                                    onPress={() => setTab(name)}
                                />
                            ))}
                        </ChipGroup>
                    </View>
                }
            />
        </Screen>
    );
}

export function ProfileScreen() {
    const { t } = useTranslation();
    const { id, tab } = useLocalSearchParams();
    const query = useProfile(id);
    return (
        <RecordScreen title={t('profile.title')} query={query}>
            {(profile) => <Profile query={query} profile={profile} firstTab={tab} />}
        </RecordScreen>
    );
}
