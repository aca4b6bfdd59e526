import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { Button, PagedList, Screen } from '../ui';

/** One's own "jobs" or "showcase" items, with the way to post another. */
export function MyListings({ kind, icon, pages, ...list }) {
    const { t } = useTranslation();
    const query = usePagedQuery([kind, 'mine'], pages);
    const post = (
        <Button icon="add" label={t(`${kind}.post`)} onPress={() => router.push(`/${kind}/new`)} />
    );
    return (
        <Screen title={t(`${kind}.mine`)} footer={post}>
            <PagedList
                query={query}
                empty={{ icon, title: t(`${kind}.none`), hint: t(`${kind}.noneHint`) }}
                {...list}
            />
        </Screen>
    );
}
