import { CRITERIA } from '@expert-market/domain/filterQuery';
import { CLEARED } from '@expert-market/domain/filterRules';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { listsExperts } from '../../api/filters';
import { useFormat } from '../../hooks/useFormat';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useUser } from '../../stores/session';
import { priceProblems, settleDraft } from '../../utils/filters/draft';
import { Button, Fill, Notice, Row, SwitchRow } from '../ui';
import { CategoryFilter, RatingFilter, YearsFilter } from './choices';
import { DistanceFilter } from './DistanceFilter';
import { PriceFilter } from './PriceFilter';
import { SheetFrame } from './SheetFrame';
import { styles } from './styles/FilterSheet.styles';
import { useFacets } from './useFacets';

function useApplyLabel({ problems, total, isSaved, isCounted }) {
    const { t } = useTranslation();
    const format = useFormat();
    if (problems) return t('filters.apply.checkPrice');
    if (total === undefined)
        return isCounted ? t('filters.apply.uncounted') : t('filters.apply.results');
    const count = { count: total, shown: format.number(total) };
    if (isSaved) return t('filters.apply.saved', count);
    return total === 0 ? t('filters.apply.none') : t('filters.apply.experts', count);
}

function Draft({ surface, filters, viewFor, findSaved, onApply }) {
    const { t } = useTranslation();
    const format = useFormat();
    const insets = useSafeAreaInsets();
    const { localCurrency } = useUser();
    const [draft, setDraft] = useState({ ...filters, currency: filters.currency ?? localCurrency });
    // "5" is below the minimum on its way to "5000", so a problem waits for the typing to end.
    const [isTypingOver, setTypingOver] = useState(false);
    const scroller = useRef(null);
    const amountsTop = useRef(0);

    const problems = priceProblems(draft);
    const isCounted = listsExperts(surface);
    const offers = (criterion) => CRITERIA[surface].includes(criterion);
    const { facets, total, isSaved } = useFacets({
        surface,
        filters: problems ? { ...draft, ...CLEARED.price } : draft,
        bbox: viewFor?.(draft),
        findSaved,
    });
    const applyLabel = useApplyLabel({ problems, total, isSaved, isCounted });

    const change = useStableCallback((patch) => {
        if ('priceMin' in patch || 'priceMax' in patch) setTypingOver(false);
        setDraft((before) => ({ ...before, ...patch }));
    });
    const showAmounts = useStableCallback(() =>
        scroller.current?.scrollTo({ y: amountsTop.current }),
    );

    useEffect(() => {
        const subscription = Keyboard.addListener('keyboardDidShow', showAmounts);
        return () => subscription.remove();
    }, [showAmounts]);

    function apply() {
        if (!problems) return onApply(settleDraft(draft, localCurrency));
        setTypingOver(true);
        return showAmounts();
    }

    return (
        <>
            <ScrollView
                ref={scroller}
                keyboardShouldPersistTaps="handled"
                style={styles.scroller}
                contentContainerStyle={styles.content}
            >
                {isSaved && (
                    <Notice
                        tone="neutral"
                        icon="cloud-offline"
                        message={t('filters.offline')}
                        style={styles.notice}
                    />
                )}
                <CategoryFilter value={draft.category} facets={facets} onChange={change} />
                <PriceFilter
                    title={surface.startsWith('jobs') ? t('filters.pay') : t('filters.price')}
                    draft={draft}
                    facets={facets}
                    isCounted={isCounted}
                    problems={isTypingOver ? problems : null}
                    onChange={change}
                    onAmountsBlur={() => setTypingOver(true)}
                    onAmountsLayout={({ nativeEvent }) =>
                        (amountsTop.current = nativeEvent.layout.y)
                    }
                />
                {offers('rating') && (
                    <RatingFilter value={draft.ratingMin} facets={facets} onChange={change} />
                )}
                {offers('distance') && <DistanceFilter value={draft.distance} onChange={change} />}
                {offers('years') && (
                    <YearsFilter value={draft.years} facets={facets} onChange={change} />
                )}
                {isCounted && (
                    <SwitchRow
                        icon="shield-checkmark"
                        label={t('filters.verified')}
                        hint={
                            facets &&
                            t('filters.verifiedCount', {
                                count: facets.verified,
                                shown: format.number(facets.verified),
                            })
                        }
                        value={Boolean(draft.verified)}
                        style={styles.verified}
                        onChange={(verified) => change({ verified })}
                    />
                )}
            </ScrollView>
            <View style={[styles.foot, { marginBottom: insets.bottom }]}>
                <Row>
                    <Fill>
                        <Button
                            variant="secondary"
                            label={t('filters.reset')}
                            style={styles.button}
                            onPress={() => setDraft({ q: filters.q, currency: localCurrency })}
                        />
                    </Fill>
                    <Fill share={2} aria-live="polite">
                        <Button
                            testID="apply-filters"
                            label={applyLabel}
                            style={styles.button}
                            onPress={apply}
                        />
                    </Fill>
                </Row>
            </View>
        </>
    );
}

/**
 * Edits a draft of `filters` for one `surface` of CRITERIA. Render it only while it is open. The map
 * also gives `viewFor(draft)`, the bbox to count in, and offline `findSaved(bbox)`, whom to count.
 */
export function FilterSheet({ onApply, onClose, ...props }) {
    function apply(filters) {
        onApply(filters);
        onClose();
    }
    return (
        <SheetFrame onClose={onClose}>
            <Draft onApply={apply} {...props} />
        </SheetFrame>
    );
}
