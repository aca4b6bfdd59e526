import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { followExpert, selectExpert, useMapView } from '../../stores/mapView';
import { useUser } from '../../stores/session';
import { ExpertSummary, useExpertFacts } from '../experts/ExpertSummary';
import { Button, IconButton, Row } from '../ui';
import { useLiveCard, useNeighbours } from './hooks/usePreview';
import { styles } from './styles/Preview.styles';
import { Swipeable } from './Swipeable';

export const openProfile = ({ id }) => router.push(`/profiles/${id}`);

function PreviewCard({ selected }) {
    const { t } = useTranslation();
    const user = useUser();
    const expert = useLiveCard(selected);
    const facts = useExpertFacts(
        expert,
        useMapView((view) => view.filters.currency),
    );
    const close = (
        <IconButton
            icon="close"
            label={t('actions.close')}
            style={styles.close}
            onPress={() => selectExpert(null)}
        />
    );
    return (
        <>
            <ExpertSummary showsActivity expert={expert} facts={facts} corner={close} />
            <Row>
                <Button
                    variant="tinted"
                    label={t('map.preview.profile')}
                    style={styles.action}
                    onPress={() => openProfile(expert)}
                />
                {expert.id !== user.id && null}
            </Row>
        </>
    );
}

/** The selected expert. A swipe, or the arrows above it, goes through the others by distance. */
export function Preview({ selected }) {
    const { t } = useTranslation();
    const { previous, next } = useNeighbours(selected);
    const goTo = (expert) => expert && (() => followExpert(expert));
    const step = (expert, icon, label) => (
        <IconButton
            icon={icon}
            variant="floating"
            label={label}
            disabled={!expert}
            onPress={goTo(expert)}
        />
    );
    return (
        <View role="region" aria-label={t('map.preview.title')} style={styles.preview}>
            {(previous || next) && (
                <Row style={styles.steps}>
                    {step(previous, 'chevron-back', t('map.preview.previous'))}
                    {step(next, 'chevron-forward', t('map.preview.next'))}
                </Row>
            )}
            <Swipeable style={styles.card} onSwipeLeft={goTo(next)} onSwipeRight={goTo(previous)}>
                <PreviewCard key={selected.id} selected={selected} />
            </Swipeable>
        </View>
    );
}
