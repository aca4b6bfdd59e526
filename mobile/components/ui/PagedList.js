import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { IconButton } from './IconButton';
import { EmptyState, ErrorState, Loaded, Skeleton, isGone } from './States';
import { styles } from './styles/PagedList.styles';

const FAR_FROM_TOP = 600;

function NextPage({ query }) {
    if (query.isFetchingNextPage) return <Skeleton rows={1} />;
    return query.isFetchNextPageError ? (
        <ErrorState error={query.error} onRetry={query.loadMore} />
    ) : null;
}

/** A list from `usePagedQuery` with all its states. `empty` holds the props of its EmptyState. */
export function PagedList({
    query,
    renderItem,
    empty,
    header,
    contentContainerStyle,
    listRef,
    ...props
}) {
    const { t } = useTranslation();
    const ownRef = useRef(null);
    const list = listRef ?? ownRef;
    const [isPulled, setPulled] = useState(false);
    const [isFarDown, setFarDown] = useState(false);

    async function pullToRefresh() {
        setPulled(true);
        await query.refetch();
        setPulled(false);
    }

    return (
        <View style={styles.frame}>
            <FlatList
                ref={list}
                data={isGone(query.error) ? [] : query.items}
                renderItem={({ item, index }) => renderItem(item, index)}
                refreshing={isPulled}
                onRefresh={pullToRefresh}
                onEndReached={() => !query.isFetchNextPageError && query.loadMore()}
                onScroll={({ nativeEvent }) =>
                    setFarDown(nativeEvent.contentOffset.y > FAR_FROM_TOP)
                }
                scrollEventThrottle={100}
                keyboardShouldPersistTaps="handled"
                ListHeaderComponent={header}
                ListEmptyComponent={
                    <Loaded query={query}>{() => <EmptyState {...empty} />}</Loaded>
                }
                ListFooterComponent={<NextPage query={query} />}
                contentContainerStyle={[styles.content, contentContainerStyle]}
                {...props}
            />
            {isFarDown && (
                <IconButton
                    icon="arrow-up"
                    variant="primary"
                    label={t('actions.scrollToTop')}
                    style={styles.toTop}
                    onPress={() => list.current.scrollToOffset({ offset: 0 })}
                />
            )}
        </View>
    );
}
