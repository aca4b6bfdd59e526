import { useTranslation } from 'react-i18next';
import { fetchProfile } from '../../api/profiles';
import { refreshProfile, useFresh } from '../../hooks/useProfile';
import { useSaveForm } from '../../hooks/useSaveForm';
import { confirm, showToast } from '../../stores/feedback';
import { refreshUser, useUser } from '../../stores/session';
import { goBack } from '../../utils/navigation';
import { RecordScreen } from '../listings/RecordScreen';

/** Draws `children(profile)` once the current profile has come from the server. */
export function WithOwnProfile({ title, children }) {
    const { id } = useUser();
    return (
        <RecordScreen title={title} query={useFresh(['profile'], () => fetchProfile(id))}>
            {children}
        </RecordScreen>
    );
}

/** A form over part of one's profile. If `costsBadge(values, profile)`, the verified are asked first. */
export function useProfileForm({ profile, costsBadge, ...options }) {
    const { t } = useTranslation();
    const form = useSaveForm({
        ...options,
        onSaved() {
            refreshProfile(profile.id);
            // If this fails, reconnecting fetches the account again.
            refreshUser().catch(() => {});
            showToast(t('states.saved'));
            goBack();
        },
    });
    async function submit() {
        // As the server will see them. Values that it would refuse cost nothing.
        const { data: values } = options.schema.safeParse(form.getValues());
        const question = {
            title: t('me.loseBadgeTitle'),
            message: t('me.loseBadgeMessage'),
            confirmLabel: t('actions.save'),
            isDestructive: true,
        };
        const mustAsk = profile.verified && values && costsBadge?.(values, profile);
        if (!mustAsk || (await confirm(question))) await form.submit();
    }
    return { ...form, submit };
}
