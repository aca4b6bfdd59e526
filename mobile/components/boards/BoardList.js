import { toQuery } from '@expert-market/domain/filterQuery';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { boardPages } from '../../api/listings';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { hasActiveFilters } from '../../utils/filters/draft';
import { WaysOut } from '../filters';
import { EmptyState, Loaded, PagedList } from '../ui';
import { BOARDS } from './boards';
import { BoardShortcuts } from './BoardShortcuts';

function NothingFound({ board, filters, onChange }) {
    const { t } = useTranslation();
    if (filters.q || hasActiveFilters(filters, board)) {
        return (
            <WaysOut
                surface={board}
                filters={filters}
                onTake={({ patch }) => onChange({ ...filters, ...patch })}
                onReset={() => onChange({})}
            />
        );
    }
    const { icon, kind } = BOARDS[board];
    const post = kind && { label: t(`${kind}.post`), onPress: () => router.push(`/${kind}/new`) };
    const lookFurther = {
        label: t('boards.lookFurther'),
        onPress: () => router.setParams({ board: 'jobsGlobal' }),
    };
    return (
        <EmptyState
            icon={icon}
            title={t('waysOut.title')}
            hint={t(`boards.empty.${board}`)}
            action={board === 'jobsLocal' ? lookFurther : post}
        />
    );
}

/** `filters` includes the search words, here and in what `onChange` is given. */
export function BoardList({ board, filters, onChange }) {
    const { layout, draw, shortcuts } = BOARDS[board];
    const criteria = toQuery(filters);
    // Searches are many and short-lived, and would push the boards themselves out of the cache.
    const query = usePagedQuery(['boards', board, criteria], boardPages(board, filters), {
        meta: { isTransient: 'q' in criteria },
    });
    const nothing = () => <NothingFound board={board} filters={filters} onChange={onChange} />;
    return (
        <PagedList
            key={JSON.stringify([board, criteria])}
            query={query}
            header={shortcuts && <BoardShortcuts shortcuts={shortcuts} />}
            renderItem={(listing) => draw(listing, filters.currency)}
            ListEmptyComponent={<Loaded query={query}>{nothing}</Loaded>}
            {...layout}
        />
    );
}
