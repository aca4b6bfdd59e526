import { wrapLongitude } from '@expert-market/domain/geo';
import { bboxWidth } from '@expert-market/domain/mercator';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { fetchPlaceLabels } from '../../../api/map';

const SMALLEST_STEP = 1 / 8;
const NONE = [];

/** Widens a view to a coarse grid, so that small moves need no new names. */
function coarseView(bbox) {
    const [west, south, , north] = bbox;
    const width = bboxWidth(bbox) * 360;
    const step = Math.max(
        SMALLEST_STEP,
        2 ** Math.floor(Math.log2(Math.max(width, north - south) / 4)),
    );
    const down = (side) => Math.floor(side / step) * step;
    const up = (side) => Math.ceil(side / step) * step;
    const [left, right] = [down(west), up(west + width)];
    const [from, to] = right - left >= 360 ? [-180, 180] : [left, right].map(wrapLongitude);
    return [from, Math.max(-90, down(south)), to, Math.min(90, up(north))];
}

/** Cities to name in a view, as `{ name, lat, lng, population }`, largest first. */
export function usePlaceLabels(bbox) {
    const view = bbox && coarseView(bbox);
    const { data } = useQuery({
        queryKey: ['placeLabels', view],
        queryFn: ({ signal }) => fetchPlaceLabels(view, { signal }),
        enabled: Boolean(view),
        staleTime: Infinity,
        placeholderData: keepPreviousData,
        meta: { isTransient: true },
    });
    return data?.items ?? NONE;
}
