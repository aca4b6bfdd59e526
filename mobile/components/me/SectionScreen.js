import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { saveSection } from '../../api/profiles';
import { FormScreen } from '../form';
import { SECTION_ICONS } from '../profile/sectionIcons';
import { EmptyState } from '../ui';
import { WithOwnProfile, useProfileForm } from './ownProfile';

function SectionForm({ section, title, profile, schema, costsBadge, Fields }) {
    const { t } = useTranslation();
    const form = useProfileForm({
        profile,
        schema,
        costsBadge,
        defaultValues: { items: profile[section] },
        save: (list) => saveSection(section, list),
    });
    const isEmpty = useWatch({ control: form.control, name: 'items' }).length === 0;
    return (
        <FormScreen title={title} form={form}>
            {isEmpty && (
                <EmptyState
                    icon={SECTION_ICONS[section]}
                    title={t(`profile.empty.${section}`)}
                    hint={t(`me.why.${section}`)}
                />
            )}
            <Fields form={form} profile={profile} />
        </FormScreen>
    );
}

/** The form for one of a profile's three lists, which is saved whole. `Fields` draws its `items`. */
export function SectionScreen(props) {
    const title = useTranslation().t(`profile.sections.${props.section}`);
    return (
        <WithOwnProfile title={title}>
            {(profile) => <SectionForm title={title} profile={profile} {...props} />}
        </WithOwnProfile>
    );
}
