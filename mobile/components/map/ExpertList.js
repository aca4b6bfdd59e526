import { SORTS, sortExperts } from '@expert-market/domain/expertOrder';
import { shownDistanceKm } from '@expert-market/domain/geo';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCatalog } from '../../hooks/useCatalog';
import { useIsOffline } from '../../stores/connection';
import { leaveGroup, setSort, useMapView } from '../../stores/mapView';
import { useUser } from '../../stores/session';
import { linkText } from '../../utils/map/link';
import { ExpertCard } from '../experts/ExpertCard';
import { Chip, ChoiceChips, Notice, PagedList } from '../ui';
import { EmptyView } from './EmptyView';
import { useExpertsInView } from './hooks/useExpertsInView';
import { useShownMarkers } from './hooks/useLiveMarkers';
import { styles } from './styles/ExpertList.styles';

/** After this long without an answer, the saved experts stand in for it. */
const PATIENCE_MS = 1500;

/** The saved experts in view or in the open group, in the shape of a list that has been fetched whole. */
function useSavedList(sort) {
    const { matches, clusters } = useShownMarkers(true);
    const groupId = useMapView((view) => view.group?.id);
    const members = clusters.find(({ id }) => id === groupId)?.members;
    const { rates } = useCatalog();
    const { lat, lng } = useUser();
    const items = sortExperts(members ?? matches, sort, { rates, lat, lng }).map((pin) => ({
        ...pin,
        distanceKm: shownDistanceKm({ lat, lng }, pin),
    }));
    const nothing = () => {};
    return {
        data: items,
        items,
        loadMore: nothing,
        refetch: nothing,
    };
}

function Cards({ query, onPick, ...props }) {
    const list = useRef(null);
    const selectedId = useMapView((view) => view.selected?.id);
    const currency = useMapView((view) => view.filters.currency);
    const shown = useDeferredValue(query);
    const selectedAt = shown.items.findIndex(({ id }) => id === selectedId);

    useEffect(() => {
        if (selectedAt >= 0) list.current?.scrollToIndex({ index: selectedAt, viewPosition: 0.5 });
    }, [selectedAt]);

    function scrollNear({ index, averageItemLength }) {
        list.current.scrollToOffset({ offset: index * averageItemLength });
    }

    return (
        <PagedList
            listRef={list}
            query={shown}
            extraData={selectedId}
            initialNumToRender={5}
            maxToRenderPerBatch={4}
            contentContainerStyle={styles.cards}
            onScrollToIndexFailed={scrollNear}
            renderItem={(expert) => (
                <ExpertCard
                    expert={expert}
                    currency={currency}
                    isSelected={expert.id === selectedId}
                    onPress={() => onPick(expert)}
                />
            )}
            {...props}
        />
    );
}

function SavedCards({ sort, isWaiting, onPick }) {
    const { t } = useTranslation();
    const saved = useSavedList(sort);
    const hasAny = saved.items.length > 0;
    const notice = isWaiting ? t('map.list.slow') : t('map.list.savedOnly');
    return (
        <Cards
            query={isWaiting && !hasAny ? { ...saved, data: undefined } : saved}
            onPick={onPick}
            header={hasAny ? <Notice tone="neutral" message={notice} /> : null}
            empty={{
                icon: 'cloud-offline',
                title: t('map.list.noneSaved'),
                hint: t('map.list.noneSavedHint'),
            }}
        />
    );
}

function FetchedCards({ bbox, sort, onPick }) {
    const query = useExpertsInView(bbox, sort, true);
    const isEmpty = query.data !== undefined && query.items.length === 0;
    const isWaiting = query.data === undefined && !query.error;
    const [isSlow, setSlow] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
        return () => clearTimeout(timer);
    }, []);
    if (isWaiting && isSlow) return <SavedCards isWaiting sort={sort} onPick={onPick} />;
    return (
        <Cards
            query={query}
            onPick={onPick}
            {...(isEmpty && { ListEmptyComponent: <EmptyView /> })}
        />
    );
}

/** Exactly those whom the map shows, or the members of one cluster. */
export function ExpertList({ onPick }) {
    const { t } = useTranslation();
    const isOffline = useIsOffline();
    const sort = useMapView((view) => view.sort);
    // The last cards stay while a pan's are fetched, but never under another order or other filters.
    const listKey = useMapView((view) => linkText({ ...view.filters, sort: view.sort }));
    const chosen = useMapView((view) => view.group);
    const bbox = useMapView((view) => view.group?.bbox ?? view.bbox);
    const cluster = useShownMarkers().clusters.find(({ id }) => id === chosen?.id);
    // A group that was joined offline means nothing to the server.
    const group = isOffline ? cluster : chosen?.bbox && (cluster ?? chosen);
    const groupName =
        group &&
        (isOffline
            ? t('map.list.savedGroup', { count: group.members.length })
            : t('map.list.group', { count: group.count }));
    if (!bbox) return null;
    return (
        <View role="region" aria-label={t('map.list.title')} style={styles.list}>
            <ChoiceChips
                asTabs
                label={t('map.sort.label')}
                options={SORTS.map((value) => ({ value, label: t(`map.sort.${value}`) }))}
                value={sort}
                style={styles.sorts}
                onChange={setSort}
            />
            {group && (
                <Chip
                    isSelected
                    icon="people"
                    trailingIcon="close"
                    text={groupName}
                    label={`${groupName}. ${t('map.list.leaveGroup')}`}
                    style={styles.group}
                    onPress={leaveGroup}
                />
            )}
            {isOffline ? (
                <SavedCards key={listKey} sort={sort} onPick={onPick} />
            ) : (
                <FetchedCards key={listKey} bbox={bbox} sort={sort} onPick={onPick} />
            )}
        </View>
    );
}
