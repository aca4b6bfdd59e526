import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { followExpert, selectExpert, useMapView } from '../../stores/mapView';
import { MessageButton } from '../chat/MessageButton';
import { ExpertSummary, useExpertFacts } from '../experts/ExpertSummary';
import { Button, IconButton, Row } from '../ui';
import { useBackButton } from './hooks/useBackButton';
import { useLiveCard, useNeighbours } from './hooks/usePreview';
import { styles } from './styles/Preview.styles';
import { Swipeable } from './Swipeable';

export const openProfile = ({ id }) => router.push(`/profiles/${id}`);

const goTo = (expert) => expert && (() => followExpert(expert));

const deselect = () => selectExpert(null);

const Step = ({ to, ...props }) => <IconButton disabled={!to} onPress={goTo(to)} {...props} />;

/** The selected expert. A swipe, or the arrows, goes through the others by distance. */
export function Preview({ selected, style }) {
    const { t } = useTranslation();
    const currency = useMapView((view) => view.filters.currency);
    const expert = useLiveCard(selected);
    const facts = useExpertFacts(expert, currency);
    const { previous, next } = useNeighbours(selected);

    useBackButton(true, deselect);

    const close = (
        <IconButton
            icon="close"
            label={t('actions.close')}
            style={styles.close}
            onPress={deselect}
        />
    );
    const steps = (previous || next) && (
        <>
            <Step to={previous} icon="chevron-back" label={t('map.preview.previous')} />
            <Step to={next} icon="chevron-forward" label={t('map.preview.next')} />
        </>
    );
    return (
        <View role="region" aria-label={t('map.preview.title')} style={[styles.preview, style]}>
            <Swipeable style={styles.card} onSwipeLeft={goTo(next)} onSwipeRight={goTo(previous)}>
                <ExpertSummary
                    showsActivity
                    expert={expert}
                    facts={facts}
                    corner={close}
                    besidePrice={steps}
                />
                <Row>
                    <Button
                        variant="tinted"
                        label={t('map.preview.profile')}
                        style={styles.action}
                        onPress={() => openProfile(expert)}
                    />
                    <MessageButton
                        userId={expert.id}
                        contextType="profile"
                        contextId={expert.id}
                        style={styles.action}
                    />
                </Row>
            </Swipeable>
        </View>
    );
}
