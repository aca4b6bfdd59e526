import { REPORT_REASONS, newReport } from '@expert-market/domain/moderation';
import { useTranslation } from 'react-i18next';
import { blockPerson, fileReport } from '../../api/safety';
import { useAction } from '../../hooks/useAction';
import { useSaveForm } from '../../hooks/useSaveForm';
import { confirm, showToast } from '../../stores/feedback';
import { queryClient } from '../../stores/queryClient';
import { forgetExpert } from '../../stores/savedExperts';
import { ChoiceField, SubmitButton } from '../form';
import { Button, Sheet, Text } from '../ui';

export function ReportSheet({
    targetType,
    targetId,
    ownerId,
    ownerName: name,
    onBlocked,
    onClose,
}) {
    const { t } = useTranslation();
    const form = useSaveForm({
        schema: newReport,
        defaultValues: { targetType, targetId, reason: '' },
        save: fileReport,
        onSaved() {
            onClose();
            showToast(t('safety.reported'));
        },
    });
    const [block] = useAction(blockPerson, () => {
        showToast(t('safety.blocked', { name }));
        forgetExpert(ownerId);
        onBlocked?.();
        queryClient.invalidateQueries();
    });

    async function askToBlock() {
        // iOS shows one modal at a time.
        onClose();
        const question = {
            title: t('safety.blockTitle', { name }),
            message: t('safety.blockMessage'),
            confirmLabel: t('safety.block'),
            icon: 'ban',
            isDestructive: true,
        };
        if (await confirm(question)) block(ownerId);
    }

    return (
        <Sheet title={t(`safety.report.${targetType}`)} onClose={onClose}>
            <ChoiceField
                form={form}
                name="reason"
                label={t('safety.why')}
                options={REPORT_REASONS.map((value) => ({
                    value,
                    label: t(`safety.reasons.${value}`),
                }))}
            />
            <Text variant="caption">
                {targetType === 'message' ? t('safety.messageShared') : t('safety.unnamed')}
            </Text>
            <SubmitButton form={form} label={t('safety.send')} />
            <Button
                variant="dangerTinted"
                icon="ban"
                label={t('safety.blockPerson', { name })}
                onPress={askToBlock}
            />
        </Sheet>
    );
}
