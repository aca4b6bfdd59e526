import { STARS, reviewContent } from '@expert-market/domain/reviews';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { addReview, changeReview, fetchReviews, removeReview } from '../../api/profiles';
import { useAction } from '../../hooks/useAction';
import { refreshProfile, useFresh, useProfile } from '../../hooks/useProfile';
import { useSaveForm } from '../../hooks/useSaveForm';
import { confirm, showToast } from '../../stores/feedback';
import { goBack } from '../../utils/navigation';
import { FormScreen, TextField, useField } from '../form';
import { RecordScreen } from '../listings/RecordScreen';
import { Avatar, Button, Fill, Labelled, Row, Text, Touchable } from '../ui';
import { Star } from './Stars';

function StarsField({ form }) {
    const { t } = useTranslation();
    const { value, onChange, problem } = useField(form, 'stars');
    return (
        <Labelled
            label={t('profile.rating')}
            hint={t(`reviews.meanings.${value ?? 0}`)}
            problem={problem}
        >
            <Row role="radiogroup" aria-label={t('profile.rating')}>
                {STARS.map((count) => (
                    <Touchable
                        key={count}
                        role="radio"
                        aria-checked={count === value}
                        label={t('reviews.stars', { count })}
                        onPress={() => onChange(count)}
                    >
                        <Star isLit={count <= value} size={36} />
                    </Touchable>
                ))}
            </Row>
        </Labelled>
    );
}

function Reviewee({ id }) {
    const { data: profile } = useProfile(id);
    if (!profile) return null;
    return (
        <Row gap="md">
            <Avatar name={profile.displayName} url={profile.photoUrl} />
            <Fill>
                <Text variant="heading" numberOfLines={2}>
                    {profile.displayName}
                </Text>
            </Fill>
        </Row>
    );
}

function ReviewForm({ revieweeId, mine }) {
    const { t } = useTranslation();
    const reviewId = mine?.id;
    function finish() {
        refreshProfile(revieweeId);
        showToast(t('states.saved'));
        goBack();
    }
    const form = useSaveForm({
        schema: reviewContent,
        defaultValues: { stars: mine?.stars ?? null, text: mine?.text ?? '' },
        save: (content, options) =>
            reviewId
                ? changeReview(reviewId, content)
                : addReview({ ...content, revieweeId }, options),
        onSaved: finish,
    });
    const [remove, isRemoving] = useAction(removeReview, finish);

    async function askToDelete() {
        const question = {
            title: t('reviews.deleteTitle'),
            confirmLabel: t('actions.delete'),
            isDestructive: true,
        };
        if (!(await confirm(question))) return;
        form.reset();
        remove(reviewId);
    }

    return (
        <FormScreen title={t('reviews.yours')} form={form}>
            <Reviewee id={revieweeId} />
            <StarsField form={form} />
            <TextField
                multiline
                form={form}
                name="text"
                label={t('reviews.text')}
                hint={t('reviews.public')}
            />
            {reviewId && (
                <Button
                    variant="dangerTinted"
                    icon="trash"
                    label={t('reviews.delete')}
                    isBusy={isRemoving}
                    onPress={askToDelete}
                />
            )}
        </FormScreen>
    );
}

export function ReviewScreen() {
    const { t } = useTranslation();
    const { id } = useLocalSearchParams();
    const query = useFresh(['review', id], () => fetchReviews(id));
    return (
        <RecordScreen title={t('reviews.yours')} query={query}>
            {({ mine }) => <ReviewForm revieweeId={id} mine={mine} />}
        </RecordScreen>
    );
}
