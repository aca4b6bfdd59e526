import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCategories } from '../../hooks/useCatalog';
import { useFormat } from '../../hooks/useFormat';
import { Fact } from '../listings/Fact';
import { Card, Price, Row, Tag, Text } from '../ui';
import { styles } from './styles/JobCard.styles';

export function JobTags({ job }) {
    const { t } = useTranslation();
    const { icon, label } = useCategories().categoryOf(job.category);
    return (
        <Row wraps>
            {job.state === 'closed' && <Tag tone="bad" label={t('jobs.states.closed')} />}
            <Tag icon={icon} label={label} />
            {job.remote && <Tag tone="good" label={t('jobs.remote')} />}
            {job.scope === 'global' && <Tag tone="neutral" label={t('jobs.scopes.global')} />}
        </Row>
    );
}

export function Pay({ job: { payMin, payMax, currency }, shownIn }) {
    const { t } = useTranslation();
    if (payMin === null && payMax === null) return <Text variant="caption">{t('jobs.noPay')}</Text>;
    return <Price min={payMin} max={payMax} currency={currency} shownIn={shownIn} />;
}

/** On a board it names the poster; in one's own list it counts the applicants. */
export function JobCard({ job, currency }) {
    const { t } = useTranslation();
    const format = useFormat();
    const count = job.applicationCount;
    const byline = count === undefined ? job.posterName : t('jobs.applicantCount', { count });
    const place = `${job.cityName}, ${job.countryCode}`;
    const pay = format.priceRange(job.payMin, job.payMax, job.currency);
    const closed = job.state === 'closed' && t('jobs.states.closed');
    return (
        <Card
            style={styles.card}
            label={[job.title, closed, byline, place, pay].filter(Boolean).join(', ')}
            onPress={() => router.push(`/jobs/${job.id}`)}
        >
            <View>
                <Text variant="heading" numberOfLines={2}>
                    {job.title}
                </Text>
                <Text numberOfLines={1}>{byline}</Text>
            </View>
            <JobTags job={job} />
            <View style={styles.terms}>
                <Pay job={job} shownIn={currency} />
                <Fact
                    icon="location-outline"
                    variant="caption"
                    parts={[
                        place,
                        job.distanceKm >= 1 && format.distance(job.distanceKm),
                        format.age(job.createdAt),
                    ]}
                />
            </View>
        </Card>
    );
}
