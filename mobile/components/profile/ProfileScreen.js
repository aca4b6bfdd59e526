import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile, useReviews } from '../../hooks/useProfile';
import { useUser } from '../../stores/session';
import { goBack } from '../../utils/navigation';
import { MessageButton } from '../chat/MessageButton';
import { RecordScreen } from '../listings/RecordScreen';
import { ReviewCard } from '../reviews/ReviewCard';
import { ReportButton } from '../safety/ReportButton';
import { Button, Fill, PagedList, Row, Screen, Segments } from '../ui';
import { CredentialCard, ServiceCard } from './cards';
import { Portfolio } from './Portfolio';
import { ProfileHeader } from './ProfileHeader';
import { SECTION_ICONS } from './sectionIcons';
import { styles } from './styles/ProfileScreen.styles';

function Actions({ id, isOwn, hasReviewed }) {
    const { t } = useTranslation();
    if (isOwn)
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
                    label={hasReviewed ? t('reviews.mine') : t('reviews.review')}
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
    const isOwn = useUser().id === profile.id;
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
    const tabs = Object.keys(SECTION_ICONS).map((value) => ({
        value,
        label: t(`profile.sections.${value}`),
    }));
    const fillIn = isOwn &&
        tab !== 'reviews' && {
            label: t('me.add'),
            icon: 'add',
            onPress: () => router.push(`/profile/${tab}`),
        };

    return (
        <Screen
            title={t('profile.title')}
            actions={
                <ReportButton
                    targetType="profile"
                    targetId={profile.id}
                    ownerId={profile.id}
                    ownerName={profile.displayName}
                    onBlocked={goBack}
                />
            }
            footer={
                <Actions
                    id={profile.id}
                    isOwn={isOwn}
                    hasReviewed={Boolean(reviews.data?.pages[0].mine)}
                />
            }
        >
            <PagedList
                query={list}
                renderItem={renderItem}
                empty={{
                    icon: SECTION_ICONS[tab],
                    title: t(`profile.empty.${tab}`),
                    action: fillIn,
                }}
                header={
                    <View style={styles.top}>
                        <ProfileHeader profile={profile} />
                        <Segments
                            label={t('profile.title')}
                            options={tabs}
                            value={tab}
                            onChange={setTab}
                        />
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
