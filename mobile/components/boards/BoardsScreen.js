import { MAX_SEARCH_LENGTH } from '@expert-market/domain/filterQuery';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounced } from '../../hooks/useDebounced';
import { useIsOffline } from '../../stores/connection';
import { FilterButton, FilterChips, FilterSheet } from '../filters';
import { Fill, IconButton, Row, SearchInput, Segments, TabScreen } from '../ui';
import { BoardList } from './BoardList';
import { BOARDS } from './boards';
import { styles } from './styles/BoardsScreen.styles';

const NAMES = Object.keys(BOARDS);

// A name of one word cannot wrap, so the others make room for it.
const segmentOf = (value, label) => ({ value, label, keepsWidth: !label.includes(' ') });

function PostButton({ kind }) {
    const { t } = useTranslation();
    const isOffline = useIsOffline();
    return (
        <IconButton
            variant="primary"
            icon="add"
            label={t(`${kind}.post`)}
            disabled={isOffline}
            onPress={() => router.push(`/${kind}/new`)}
        />
    );
}

export function BoardsScreen() {
    const { t } = useTranslation();
    const params = useLocalSearchParams();
    const board = NAMES.includes(params.board) ? params.board : NAMES[0];
    const { kind } = BOARDS[board];
    const [typed, setTyped] = useState('');
    const settled = useDebounced(typed.trim());
    // Words carry over between boards. Filters do not: a wage is not a price.
    const [filtersByBoard, setFiltersByBoard] = useState({});
    const [isFiltering, setFiltering] = useState(false);
    const filters = { ...filtersByBoard[board], q: typed && settled };

    function change({ q, ...criteria }) {
        if (!q) setTyped('');
        setFiltersByBoard({ ...filtersByBoard, [board]: criteria });
    }

    return (
        <TabScreen title={t('tabs.boards')} actions={kind && <PostButton kind={kind} />}>
            <View style={styles.controls}>
                <Row>
                    <Fill>
                        <SearchInput
                            label={t('boards.search')}
                            maxLength={MAX_SEARCH_LENGTH}
                            value={typed}
                            onChangeText={setTyped}
                        />
                    </Fill>
                    <FilterButton filters={filters} onPress={() => setFiltering(true)} />
                </Row>
                <Segments
                    label={t('tabs.boards')}
                    options={NAMES.map((name) => segmentOf(name, t(`boards.${name}`)))}
                    style={styles.tabs}
                    value={board}
                    onChange={(name) => router.setParams({ board: name })}
                />
                <FilterChips surface={board} filters={filters} onChange={change} />
            </View>
            <BoardList board={board} filters={filters} onChange={change} />
            {isFiltering && (
                <FilterSheet
                    surface={board}
                    filters={filters}
                    onApply={change}
                    onClose={() => setFiltering(false)}
                />
            )}
        </TabScreen>
    );
}
