import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Row, Tag, Text } from '../ui';
import { StateTag } from './StateTag';

export const jobTitleOf = ({ job }, t) => job.title ?? t('applications.unknownJob');

/** The job and the state of an application, as its author sees them. */
export function ApplicationSummary({ application, titleLines }) {
    const { t } = useTranslation();
    const format = useFormat();
    const { job, state, createdAt } = application;
    return (
        <>
            <View>
                <Text variant="heading" numberOfLines={titleLines}>
                    {jobTitleOf(application, t)}
                </Text>
                {job.posterName && <Text numberOfLines={1}>{job.posterName}</Text>}
            </View>
            <Row wraps>
                <StateTag state={state} />
                {job.state !== 'open' && (
                    <Tag tone="neutral" label={t(`jobs.states.${job.state}`)} />
                )}
                <Text variant="caption">{format.age(createdAt)}</Text>
            </Row>
        </>
    );
}
