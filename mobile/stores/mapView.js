import { bboxAround } from '@expert-market/domain/geo';
import { canSplit } from '@expert-market/domain/mapAnswer';
import { MAX_ZOOM } from '@expert-market/domain/mercator';
import { create } from 'zustand';
import {
    cameraAt,
    cameraToFit,
    cameraToShow,
    cameraToSplit,
    isInClear,
    viewOf,
} from '../utils/map/camera';
import { DEFAULT_SORT, linkText, readLink, toLink } from '../utils/map/link';
import { storageOf } from './accountStorage';
import { useSession } from './session';

const STORAGE_KEY = 'map-view';
const HOME_ZOOM = 12.5;
const VISIT_ZOOMS = { city: 11.5, region: 9 };
const CLOSEST_HOME_ZOOM = 15;
/** Square points for each expert at which most of them are pins rather than clusters. */
const ROOM_FOR_A_PIN = 11_000;

const CLOSED = {
    camera: null,
    size: null,
    bbox: null,
    /** The camera that the map was last told to glide to. */
    glide: null,
    /** How close the map comes to the viewer; null until it is known how crowded their place is. */
    homeZoom: null,
    filters: {},
    sort: DEFAULT_SORT,
    /** The pin or card of the previewed expert. */
    selected: null,
    /** A cluster that cannot split, whose members the list shows. */
    group: null,
    isListOpen: false,
};

/** What the viewer has chosen to see on the Map tab. */
export const useMapView = create(() => CLOSED);
const { getState, setState } = useMapView;

const viewer = () => useSession.getState().user;

function frame(camera, size) {
    const { bbox: before } = getState();
    const bbox = camera && size && viewOf(camera, size);
    return { camera, size, bbox: String(bbox) === String(before) ? before : bbox };
}

export const setMapSize = (size) => setState(frame(getState().camera, size));

/** Takes the camera at which the map came to rest. */
export const settleCamera = (camera) => setState(frame(camera, getState().size));

// The view changes at once, so that its experts are fetched while the map is still moving.
const gliding = (camera) => ({ ...frame(camera, getState().size), glide: camera, group: null });

const moveTo = (point, zoom = getState().camera.zoom) => setState(gliding(cameraAt(point, zoom)));

export const zoomBy = (steps) => moveTo(getState().camera, getState().camera.zoom + steps);

const circleCamera = (km) => cameraToFit(bboxAround(viewer(), km), getState().size);

/** Back to the viewer's point, or to the whole circle if a distance is set. */
export function goHome(point = viewer()) {
    const { filters, size, homeZoom } = getState();
    if (!filters.distance || !size) moveTo(point, homeZoom ?? HOME_ZOOM);
    else setState(gliding(cameraToFit(bboxAround(point, filters.distance), size)));
}

export function changeHome() {
    setState({ homeZoom: null, selected: null });
    goHome();
}

/** In a crowded place the opening view is all clusters, so it closes in until people show. */
export function closeInOnCrowd({ total, query }) {
    const { homeZoom, size, bbox, filters } = getState();
    if (homeZoom !== null || query.bbox !== bbox?.join()) return;
    if (filters.distance || query.bbox !== viewOf(cameraAt(viewer(), HOME_ZOOM), size).join())
        return;
    const crowding = (total * ROOM_FOR_A_PIN) / (size.width * size.height);
    // Each zoom shows a quarter of the area.
    const steps = crowding < 2 ? 0 : Math.log2(crowding) / 2;
    setState({ homeZoom: Math.min(CLOSEST_HOME_ZOOM, HOME_ZOOM + steps) });
    if (steps > 0) goHome();
}

function cameraFor({ distance }) {
    const isNewCircle = distance && distance !== getState().filters.distance;
    return isNewCircle ? circleCamera(distance) : null;
}

/** The bbox that applying these filters would show. */
export function viewFor(filters) {
    const camera = cameraFor(filters);
    return camera ? viewOf(camera, getState().size) : getState().bbox;
}

export function applyFilters(filters, camera = cameraFor(filters)) {
    setState({ filters, selected: null, group: null, ...(camera && gliding(camera)) });
}

export function takeWayOut({ patch, bbox }) {
    const { filters, size } = getState();
    applyFilters({ ...filters, ...patch }, bbox && cameraToFit(bbox, size));
}

/** Looks at another place without moving the viewer, whose distance limit would hide it all. */
export function visitPlace(place, patch) {
    const camera = cameraAt(place, VISIT_ZOOMS[place.kind]);
    applyFilters({ ...getState().filters, distance: null, ...patch }, camera);
}

export const setSort = (sort) => setState({ sort });
export const selectExpert = (selected) => setState({ selected });

/** Selects an expert and brings them to the part of the map that the preview leaves free. */
export function followExpert(expert) {
    const { camera, size } = getState();
    setState({ selected: expert, ...gliding(cameraToShow(expert, camera.zoom, size)) });
}

/** Selects an expert, and moves the map only if they would be hidden. */
export function revealExpert(expert) {
    const { camera, size } = getState();
    if (isInClear(expert, camera, size)) selectExpert(expert);
    else followExpert(expert);
}

export const leaveGroup = () => setState({ group: null });
export const setListOpen = (isListOpen) =>
    setState({ isListOpen, ...(!isListOpen && { group: null }) });

export function openCluster(cluster) {
    const { camera, size } = getState();
    // Offline, a cluster has its saved `members`, and zooming in would bring nobody new.
    if (!cluster.members && canSplit(cluster) && camera.zoom < MAX_ZOOM)
        setState({ ...gliding(cameraToSplit(cluster, camera, size)), selected: null });
    else setState({ group: cluster, selected: null, isListOpen: true });
}

/** Gives whether all of the link could be read. */
export function openLink(params) {
    const { camera, filters, sort, isDamaged } = readLink(params, viewer().localCurrency);
    setSort(sort);
    applyFilters(filters, camera);
    return !isDamaged;
}

/** Whether a link is only the address of the present view, which holds it less exactly. */
export const isOwnLink = (params) => linkText(params) === linkText(toLink(getState(), viewer()));

/** Changes when the viewer picks another place, but not as GPS follows them. */
export const homeOf = ({ locationMode, placeId }) =>
    locationMode === 'manual' ? placeId : locationMode;

/** Opens on the account's last view, and keeps it on the device. Gives the function that closes it. */
export function openMapView(user) {
    const storage = storageOf(user.id);
    let isOpen = true;
    let lastSaved;

    const stopSaving = useMapView.subscribe(({ camera, size, filters, sort, homeZoom }) => {
        if (!camera || viewer()?.id !== user.id) return;
        const saved = JSON.stringify({
            camera,
            size,
            filters,
            sort,
            homeZoom,
            home: homeOf(viewer()),
        });
        // A view that cannot be saved only opens on the viewer next time.
        if (saved !== lastSaved) storage.setItem(STORAGE_KEY, saved).catch(() => {});
        lastSaved = saved;
    });

    storage.getItem(STORAGE_KEY).then((text) => {
        if (!isOpen) return;
        const { camera, size = null, home, homeZoom, ...choices } = JSON.parse(text) ?? {};
        const isSameHome = home === homeOf(user);
        const start = isSameHome ? camera : cameraAt(user, HOME_ZOOM);
        setState({
            ...choices,
            homeZoom: isSameHome ? homeZoom : null,
            ...frame(start, getState().size ?? size),
        });
    });

    return () => {
        isOpen = false;
        stopSaving();
        setState(CLOSED);
    };
}
