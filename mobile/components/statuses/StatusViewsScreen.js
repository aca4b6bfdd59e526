import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { Avatar, Card, Fill, PagedList, Row, Screen, Text } from '../ui';
import { useStatusViews } from './queries';

export function StatusViewsScreen() {
    const { t } = useTranslation();
    const format = useFormat();
    const views = useStatusViews(useLocalSearchParams().id);
    return (
        <Screen title={t('statuses.viewers')}>
            <PagedList
                query={views}
                keyExtractor={(view) => view.viewerId}
                empty={{
                    icon: 'eye',
                    title: t('statuses.noViews'),
                    hint: t('statuses.noViewsHint'),
                }}
                renderItem={({ viewerId, displayName, photoUrl, viewedAt }) => (
                    <Card
                        label={`${displayName}, ${format.age(viewedAt)}`}
                        onPress={() => router.push(`/profiles/${viewerId}`)}
                    >
                        <Row gap="md">
                            <Avatar name={displayName} url={photoUrl} size={40} />
                            <Fill>
                                <Text variant="label">{displayName}</Text>
                                <Text variant="caption">{format.age(viewedAt)}</Text>
                            </Fill>
                        </Row>
                    </Card>
                )}
            />
        </Screen>
    );
}
