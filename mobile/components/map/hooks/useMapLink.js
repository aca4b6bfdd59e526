import { useIsFocused } from '@react-navigation/native';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useDebounced } from '../../../hooks/useDebounced';
import i18n from '../../../locales/i18n';
import { showToast } from '../../../stores/feedback';
import { isOwnLink, openLink, useMapView } from '../../../stores/mapView';
import { useUser } from '../../../stores/session';
import { LINK_KEYS, linkText, toLink } from '../../../utils/map/link';

const NO_LINK = linkText({});
const BLANK = Object.fromEntries(LINK_KEYS.map((key) => [key, undefined]));

/** Keeps the route's parameters and the view in step, both ways. Needs an open view. */
export function useMapLink() {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const user = useUser();
    const address = linkText(useLocalSearchParams());
    const current = useMapView((view) => view.camera && linkText(toLink(view, user)));
    const settled = useDebounced(current);
    // What was written here comes back as a change of address, perhaps after the view has moved on.
    const written = useRef(new Set());

    useEffect(() => {
        if (written.current.delete(address) || address === NO_LINK) return;
        const params = JSON.parse(address);
        if (isOwnLink(params) || openLink(params)) return;
        showToast(i18n.t('map.damagedLink'), { tone: 'info' });
    }, [address]);

    useEffect(() => {
        if (!isFocused || !settled || settled === address || !isOwnLink(JSON.parse(settled)))
            return;
        written.current.add(settled);
        navigation.setParams({ ...BLANK, ...JSON.parse(settled) });
    }, [address, isFocused, navigation, settled]);
}
