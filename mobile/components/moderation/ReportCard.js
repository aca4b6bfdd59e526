import { REPORT_REASONS } from '@expert-market/domain/moderation';
import { useTranslation } from 'react-i18next';
import { decideReport } from '../../api/safety';
import { useFormat } from '../../hooks/useFormat';
import { confirm } from '../../stores/feedback';
import { PersonLink } from '../listings/PersonLink';
import { Button, Card, Notice, Row, Tag, Text } from '../ui';
import { ReportedContent } from './ReportedContent';
import { styles } from './styles/ReportCard.styles';
import { useDecision } from './useDecision';

const VARIANTS = { dismiss: 'secondary', suspend: 'dangerTinted' };

const actionsFor = ({ state, content, owner }) =>
    [
        content && (content.isHidden ? 'restore' : 'hide'),
        state === 'open' && 'dismiss',
        owner.isSuspended ? 'reinstate' : 'suspend',
    ].filter(Boolean);

function Actions({ report }) {
    const { t } = useTranslation();
    const [decide, isDeciding, decision] = useDecision((action) => decideReport(report.id, action));

    async function choose(action) {
        const question = {
            title: t('moderation.suspendTitle', { name: report.owner.displayName }),
            message: t('moderation.suspendMessage'),
            confirmLabel: t('moderation.actions.suspend'),
            isDestructive: true,
        };
        if (action !== 'suspend' || (await confirm(question))) decide(action);
    }

    return (
        <Row wraps>
            {actionsFor(report).map((action) => (
                <Button
                    key={action}
                    variant={VARIANTS[action] ?? 'tinted'}
                    label={t(`moderation.actions.${action}`)}
                    isBusy={isDeciding && action === decision}
                    disabled={isDeciding}
                    style={styles.action}
                    onPress={() => choose(action)}
                />
            ))}
        </Row>
    );
}

export function ReportCard({ report }) {
    const { t } = useTranslation();
    const format = useFormat();
    const { reason, owner, content, decisions } = report;
    const nameOf = (name) => name || t('person.deleted');
    return (
        <Card>
            <PersonLink
                id={owner.id}
                name={owner.displayName || null}
                caption={t(`moderation.targets.${report.targetType}`)}
            />
            <Row wraps>
                <Tag
                    tone="waiting"
                    icon="flag"
                    label={REPORT_REASONS.includes(reason) ? t(`safety.reasons.${reason}`) : reason}
                />
                {content?.isHidden && <Tag tone="neutral" label={t('moderation.done.hide')} />}
                {owner.isSuspended && <Tag tone="bad" label={t('moderation.done.suspend')} />}
            </Row>
            <ReportedContent content={content} />
            <Text variant="caption">
                {[
                    `${t('moderation.reportedBy', { name: nameOf(report.reporterName) })} · ${format.age(report.createdAt)}`,
                    ...decisions.map(
                        ({ action, moderator, createdAt }) =>
                            `${t(`moderation.done.${action}`)} · ${nameOf(moderator.displayName)} · ${format.age(createdAt)}`,
                    ),
                ].join('\n')}
            </Text>
            {report.isOwnCase ? (
                <Notice message={t('errors.OWN_CASE')} />
            ) : (
                <Actions report={report} />
            )}
        </Card>
    );
}
