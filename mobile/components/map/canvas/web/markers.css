/* Its origin is the middle of the map. */
.map-markers {
    position: absolute;
    top: 50%;
    left: 50%;
    will-change: transform;
}

.map-marker {
    position: absolute;
    width: max-content;
    padding: 0;
    border: 0;
    border-radius: 22px;
    background: none;
}

button.map-marker {
    cursor: pointer;
}

div.map-marker,
.map-marker[inert] {
    pointer-events: none;
}

.map-marker[inert] > div {
    opacity: 0;
}

button.map-marker:active > div {
    scale: 0.92;
}

@media (prefers-reduced-motion: no-preference) {
    .map-marker > div {
        transition: opacity var(--fade);
    }
}

.maplibregl-canvas:focus-visible {
    outline-offset: -3px;
}
