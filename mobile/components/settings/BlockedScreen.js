import { useTranslation } from 'react-i18next';
import { fetchBlocked, unblockPerson } from '../../api/safety';
import { useAction } from '../../hooks/useAction';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { showToast } from '../../stores/feedback';
import { queryClient } from '../../stores/queryClient';
import { Avatar, Button, Card, Fill, PagedList, Row, Screen, Text } from '../ui';

function BlockedPerson({ id, displayName: name }) {
    const { t } = useTranslation();
    const [unblock, isUnblocking] = useAction(unblockPerson, () => {
        showToast(t('safety.unblocked', { name }));
        return queryClient.invalidateQueries();
    });
    return (
        <Card>
            <Row gap="md">
                <Avatar name={name} size={40} />
                <Fill>
                    <Text variant="label" numberOfLines={2}>
                        {name}
                    </Text>
                </Fill>
                <Button
                    variant="tinted"
                    label={t('safety.unblock')}
                    aria-label={t('safety.unblockPerson', { name })}
                    isBusy={isUnblocking}
                    onPress={() => unblock(id)}
                />
            </Row>
        </Card>
    );
}

export function BlockedScreen() {
    const { t } = useTranslation();
    const query = usePagedQuery(['blocks'], fetchBlocked);
    return (
        <Screen title={t('settings.blocked')}>
            <PagedList
                query={query}
                renderItem={(person) => <BlockedPerson {...person} />}
                empty={{
                    icon: 'ban',
                    title: t('safety.nobodyBlocked'),
                    hint: t('safety.howToBlock'),
                }}
            />
        </Screen>
    );
}
