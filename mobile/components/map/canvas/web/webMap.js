// Everything that touches MapLibre. It is loaded on demand, being as large as a third of the app.
import { MAX_ZOOM } from '@expert-market/domain/mercator';
import { AttributionControl, Map as LibreMap, Marker } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { FADE_MS, GLIDE_MS } from '../../../../constants/mapTheme';
import { cameraAt } from '../../../../utils/map/camera';
import { formatterFor } from '../../../../utils/format';
import { GRID_IMAGE, bundledStyle, drawGrid, withOverlays } from './mapStyle';
import './markers.css';
import { collection, placeFeatures, ringFeatures, shapeFeatures } from './overlays';

function createMarker(map, { isControl }) {
    const element = document.createElement(isControl ? 'button' : 'div');
    element.className = 'map-marker';
    element.setAttribute('role', isControl ? 'button' : 'img');
    const face = element.appendChild(document.createElement('div'));
    const marker = new Marker({ element });
    return {
        face,
        place({ lat, lng, label, layer, standingHeight, isLeaving }) {
            marker.setLngLat([lng, lat]).setOffset([0, -standingHeight / 2]);
            element.setAttribute('aria-label', label);
            element.style.zIndex = layer;
            element.inert = Boolean(isLeaving);
        },
        show() {
            marker.addTo(map);
            return () => void marker.remove();
        },
        onPress(listener) {
            element.onclick = listener ? () => listener() : null;
        },
    };
}

export function createWebMap(container, { camera, onRest, onPress }) {
    const map = new LibreMap({
        container,
        center: camera,
        zoom: camera.zoom,
        minZoom: 0,
        maxZoom: MAX_ZOOM,
        maxPitch: 0,
        dragRotate: false,
        attributionControl: false,
        // Labels that fade keep the map redrawing after every change.
        fadeDuration: 0,
    });
    container.style.setProperty('--fade', `${FADE_MS}ms`);
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.addControl(new AttributionControl({ compact: false }));

    const overlays = { places: [], rings: [], shapes: [] };
    let isRedirecting = false;
    let fallBack = null;

    const paint = (name) => map.getSource(name)?.setData(collection(overlays[name]));
    function setOverlay(name, features) {
        overlays[name] = features;
        paint(name);
    }

    function report() {
        // A hidden tab has no size, and a glide that is cut short by another rests nowhere.
        if (container.clientWidth > 0 && !isRedirecting)
            onRest(cameraAt(map.getCenter(), map.getZoom()));
    }

    map.on('moveend', report);
    map.on('click', ({ originalEvent }) => originalEvent.target === map.getCanvas() && onPress());
    map.on('style.load', () => {
        fallBack = null;
        if (!map.hasImage(GRID_IMAGE)) map.addImage(GRID_IMAGE, drawGrid(), { pixelRatio: 2 });
        Object.keys(overlays).forEach(paint);
    });
    // Tiles that fail leave the ground plain, under working pins. A failed style gives way to ours.
    map.on('error', () => fallBack?.());
    report();

    return {
        createMarker: (options) => createMarker(map, options),
        setLabel: (label) => map.getCanvas().setAttribute('aria-label', label),
        setBase(styleUrl, language) {
            const show = (style) =>
                map.setStyle(style, {
                    diff: false,
                    transformStyle: (_, next) => withOverlays(next),
                });
            const showBundled = () => {
                fallBack = null;
                map.setStyle(withOverlays(bundledStyle(language)), { diff: false });
            };
            fallBack = showBundled;
            if (styleUrl) show(styleUrl);
            else showBundled();
        },
        setPlaces: (places) => setOverlay('places', placeFeatures(places)),
        setRings: (viewer, language) =>
            setOverlay('rings', ringFeatures(viewer, formatterFor(language))),
        setShapes: (shapes) => setOverlay('shapes', shapeFeatures(shapes)),
        glideTo({ zoom, ...center }) {
            isRedirecting = true;
            map.stop();
            isRedirecting = false;
            map.easeTo({ center, zoom, duration: GLIDE_MS });
        },
        remove: () => map.remove(),
    };
}
