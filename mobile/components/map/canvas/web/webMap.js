// Everything that touches MapLibre. It is loaded on demand, being as large as a third of the app.
import { MAX_ZOOM } from '@expert-market/domain/mercator';
import { AttributionControl, Map as LibreMap } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { GLIDE_MS } from '../../../../constants/mapTheme';
import { cameraAt } from '../../../../utils/map/camera';
import { formatterFor } from '../../../../utils/format';
import { bundledStyle, withOverlays } from './mapStyle';
import { collection, placeFeatures, ringFeatures, shapeFeatures } from './overlays';

/** `markers` is the element that holds them. `onMove` gets the camera of every frame. */
export function createWebMap(container, { camera, markers, onMove, onRest, onPress }) {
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
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    map.addControl(new AttributionControl({ compact: false }));

    // Inside the element that takes the map's gestures, so that a drag may start on a marker.
    map.getCanvasContainer().append(markers);
    const cameraNow = () => cameraAt(map.getCenter(), map.getZoom());

    const overlays = { places: [], rings: [], shapes: [] };
    let resting;
    let fallBack = null;

    const paint = (name) => map.getSource(name)?.setData(collection(overlays[name]));
    function setOverlay(name, features) {
        overlays[name] = features;
        paint(name);
    }

    // In a task of its own, apart from the last frame's. A hidden tab has no size, and rests nowhere.
    function report() {
        clearTimeout(resting);
        resting = setTimeout(() => container.clientWidth > 0 && onRest(cameraNow()));
    }

    map.on('move', () => onMove(cameraNow()));
    map.on('moveend', report);
    map.on('click', ({ originalEvent }) => originalEvent.target === map.getCanvas() && onPress());
    map.on('style.load', () => {
        fallBack = null;
        Object.keys(overlays).forEach(paint);
    });
    // Tiles that fail leave the ground plain, under working pins. A failed style gives way to ours.
    map.on('error', () => fallBack?.());
    onMove(cameraNow());
    report();

    return {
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
            // A glide that is cut short by another rests nowhere.
            map.stop();
            clearTimeout(resting);
            map.easeTo({ center, zoom, duration: GLIDE_MS });
        },
        remove() {
            map.remove();
            clearTimeout(resting);
        },
    };
}
