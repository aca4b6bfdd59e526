import { MARKER_GAP_POINTS } from '@expert-market/domain/mapAnswer';
import { mercatorX, mercatorY, worldSize } from '@expert-market/domain/mercator';
import { MARKER_SIZE } from '../../constants/mapTheme';

const CHARACTER_WIDTH = 7.4;
const TEXT_PADDING = 12;

export const widthWithText = (text) =>
    MARKER_SIZE + Math.ceil(text.length * CHARACTER_WIDTH) + TEXT_PADDING;

function boxOf(marker, zoom, width) {
    const world = worldSize(zoom);
    return {
        marker,
        world,
        width,
        x: mercatorX(marker.lng) * world,
        y: mercatorY(marker.lat) * world,
    };
}

function touches(a, b) {
    const across = Math.abs(a.x - b.x);
    return (
        Math.abs(a.y - b.y) < MARKER_SIZE &&
        Math.min(across, a.world - across) < (a.width + b.width) / 2
    );
}

export const byId = (a, b) => (a.id < b.id ? -1 : 1);

/** The ids of the pins that have room for their text, from `texts` by id, without touching another. */
export function pinsWithRoom(markers, texts, zoom) {
    // In a fixed order, so that the same pin wins each time.
    const boxes = [...markers].sort(byId).map((marker) => boxOf(marker, zoom, MARKER_SIZE));
    const roomy = new Set();
    for (const box of boxes) {
        const text = texts.get(box.marker.id);
        if (!text) continue;
        box.width = widthWithText(text);
        if (boxes.some((other) => other !== box && touches(box, other))) box.width = MARKER_SIZE;
        else roomy.add(box.marker.id);
    }
    return roomy;
}

/** Offline, nobody else groups the markers, so those that would overlap join up. */
export function joinOverlapping({ pins, clusters }, zoom) {
    const groups = [];
    for (const marker of [...clusters, ...pins]) {
        const box = boxOf(marker, zoom, MARKER_GAP_POINTS - 1);
        const touched = groups.find((group) => touches(group, box));
        if (touched) touched.members.push(marker);
        else groups.push({ ...box, members: [marker] });
    }
    const isPin = ({ members }) => members.length === 1 && !members[0].count;
    return {
        pins: groups.filter(isPin).map(({ marker }) => marker),
        clusters: groups
            .filter((group) => !isPin(group))
            .map(({ marker: { id, lat, lng, count: isCluster, bbox }, members }) => ({
                id: isCluster ? id : `joined/${id}`,
                lat,
                lng,
                bbox,
                members: members.flatMap((member) => (member.count ? member.members : [member])),
                count: members.reduce((sum, { count = 1 }) => sum + count, 0),
            })),
    };
}
