import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useProfile, useVerificationRequests } from '../../hooks/useProfile';
import { useUser } from '../../stores/session';
import { SECTION_ICONS } from '../profile/sectionIcons';
import {
    Avatar,
    Card,
    Content,
    Fill,
    Icon,
    IconButton,
    Menu,
    MenuRow,
    Row,
    Section,
    TabScreen,
    Text,
    VerifiedBadge,
} from '../ui';
import { Visibility } from './Visibility';

function LinkRow({ to, ...props }) {
    return <MenuRow onPress={() => router.push(to)} {...props} />;
}

function Checklist({ user: { id, photoUrl, profile } }) {
    const { t } = useTranslation();
    const { data: details } = useProfile(id);
    const missing = [
        ['trade', '/profile/edit', profile.titles.length > 0 && profile.categories.length > 0],
        ['price', '/profile/edit', (profile.priceMin ?? profile.priceMax) !== null],
        ['photo', '/profile/edit', photoUrl !== null],
        ['service', '/profile/services', details?.services.length !== 0],
    ].filter(([, , isDone]) => !isDone);
    if (missing.length === 0) return null;
    return (
        <Section title={t('me.checklist')}>
            <Menu>
                {missing.map(([step, to]) => (
                    <LinkRow
                        key={step}
                        icon="ellipse-outline"
                        label={t(`me.steps.${step}`)}
                        to={to}
                    />
                ))}
            </Menu>
        </Section>
    );
}

function VerificationRow({ isVerified }) {
    const { t } = useTranslation();
    const state = useVerificationRequests().data?.items[0]?.state;
    const isUnsettled = !isVerified && (state === 'pending' || state === 'rejected');
    return (
        <LinkRow
            icon="shield-checkmark"
            label={isVerified ? t('person.verified') : t('verification.title')}
            hint={isUnsettled ? t(`verification.states.${state}`) : undefined}
            to="/profile/verification"
        />
    );
}

export function MeScreen() {
    const { t } = useTranslation();
    const user = useUser();
    const { profile } = user;
    return (
        <TabScreen
            title={t('me.title')}
            actions={
                <IconButton
                    icon="settings"
                    variant="onDark"
                    label={t('settings.title')}
                    onPress={() => router.push('/settings')}
                />
            }
        >
            <Content>
                <Card label={t('me.view')} onPress={() => router.push(`/profiles/${user.id}`)}>
                    <Row gap="md">
                        <Avatar name={user.displayName} url={user.photoUrl} size={60} />
                        <Fill>
                            <Text variant="heading" numberOfLines={2}>
                                {user.displayName}
                            </Text>
                            <Text variant="caption" color="primary">
                                {t('me.view')}
                            </Text>
                        </Fill>
                        {profile.verified && <VerifiedBadge size={22} />}
                        <Icon name="chevron-forward" size={18} color="muted" />
                    </Row>
                </Card>
                {user.isModerator && (
                    <Menu>
                        <LinkRow icon="flag" label={t('moderation.title')} to="/moderation" />
                    </Menu>
                )}
                <Visibility />
                {(profile.expertMode || profile.globalVisible) && <Checklist user={user} />}
                <Section title={t('me.whatClientsSee')}>
                    <Menu>
                        <LinkRow icon="create" label={t('me.edit')} to="/profile/edit" />
                        {['services', 'portfolio', 'credentials'].map((section) => (
                            <LinkRow
                                key={section}
                                icon={SECTION_ICONS[section]}
                                label={t(`profile.sections.${section}`)}
                                to={`/profile/${section}`}
                            />
                        ))}
                        <VerificationRow isVerified={profile.verified} />
                    </Menu>
                </Section>
                <Section title={t('me.onBoards')}>
                    <Menu>
                        <LinkRow icon="briefcase" label={t('jobs.mine')} to="/jobs/mine" />
                        <LinkRow
                            icon="document-text"
                            label={t('applications.mine')}
                            to="/applications"
                        />
                        <LinkRow icon="pricetags" label={t('showcase.mine')} to="/showcase/mine" />
                    </Menu>
                </Section>
            </Content>
        </TabScreen>
    );
}
