import { Content, Loaded, Screen, isGone } from '../ui';

/** The page of one record. `children(record)` draws all of it; until then this stands in. */
export function RecordScreen({ title, query, children }) {
    if (query.data !== undefined && !isGone(query.error)) return children(query.data);
    return (
        <Screen title={title}>
            <Content>
                <Loaded query={query} />
            </Content>
        </Screen>
    );
}
