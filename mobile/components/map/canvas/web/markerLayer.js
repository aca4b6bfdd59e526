// The markers of the web map. They need no MapLibre, whose own are each moved on every frame.
import { FADE_MS } from '../../../../constants/mapTheme';
import { offsetFrom } from '../../../../utils/map/camera';
import './markers.css';

/** After a pan this long, in points, some markers may be nearer in another copy of the world. */
const FURTHEST_SLIDE = 200;

const isCalm = () => matchMedia('(prefers-reduced-motion: reduce)').matches;

/** Markers are laid out for one camera. A pan slides the whole layer, so it costs the same for any number. */
export function createMarkerLayer(camera) {
    const layer = document.createElement('div');
    layer.className = 'map-markers';
    layer.style.setProperty('--fade', `${FADE_MS}ms`);
    const points = new Map();
    let laidOutFor = camera;

    function position(element) {
        const { lift, ...point } = points.get(element);
        const { x, y } = offsetFrom(laidOutFor, point);
        element.style.transform = `translate(${Math.round(x)}px, ${Math.round(y - lift)}px) translate(-50%, -50%)`;
    }

    function follow(now) {
        const slide = offsetFrom(now, laidOutFor);
        const isSlid =
            now.zoom === laidOutFor.zoom && Math.hypot(slide.x, slide.y) < FURTHEST_SLIDE;
        layer.style.transform = isSlid
            ? `translate(${Math.round(slide.x)}px, ${Math.round(slide.y)}px)`
            : '';
        if (isSlid) return;
        laidOutFor = now;
        for (const element of points.keys()) position(element);
    }

    function createMarker({ isControl }) {
        const element = document.createElement(isControl ? 'button' : 'div');
        element.className = 'map-marker';
        element.setAttribute('role', isControl ? 'button' : 'img');
        const face = element.appendChild(document.createElement('div'));
        return {
            face,
            place({ lat, lng, label, order, standingHeight, isLeaving }) {
                points.set(element, { lat, lng, lift: standingHeight / 2 });
                position(element);
                element.setAttribute('aria-label', label);
                element.style.zIndex = order;
                element.inert = Boolean(isLeaving);
            },
            show() {
                layer.append(element);
                if (!isCalm()) face.animate({ opacity: [0, 1] }, FADE_MS);
                return () => {
                    points.delete(element);
                    element.remove();
                };
            },
            onPress(listener) {
                element.onclick = listener ? () => listener() : null;
            },
        };
    }

    return { element: layer, follow, createMarker };
}
