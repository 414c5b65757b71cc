.places-map,
.places-map > .maplibregl-map {
  position: absolute;
  inset: 0;
  isolation: isolate;
}

/* The street map has only a light style. */
.places-map.inverted canvas {
  filter: invert(0.9) hue-rotate(180deg) saturate(0.7);
}

.places-map canvas:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

.places-map .marker {
  display: block;
  padding: 0;
  border: 0;
  background: none;
}

/* A marker's box is wider than its shape, and must not take presses meant for its neighbours. */
.places-map .maplibregl-marker,
.places-map .marker,
.places-map .marker * {
  pointer-events: none;
}

.places-map button.marker::before {
  content: '';
  position: absolute;
  top: 0;
  left: 50%;
  width: var(--side);
  height: var(--side);
  translate: -50%;
  border-radius: 50%;
  cursor: pointer;
  pointer-events: auto;
}

.places-map button.marker:focus-visible {
  outline: none;
}

.places-map button.marker:focus-visible::before {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.places-map .maplibregl-ctrl-bottom-right {
  z-index: 4;
}

.places-map .maplibregl-ctrl.maplibregl-ctrl-attrib {
  padding: 0 10px 0 6px;
  border-top-left-radius: 8px;
  background: var(--paper);
  color: var(--muted);
  font:
    9px / 15px system-ui,
    sans-serif;
}

.places-map .maplibregl-ctrl-attrib a {
  color: inherit;
  text-decoration: underline;
}

.places-map .maplibregl-ctrl.maplibregl-ctrl-scale {
  margin: 0 0 6px 12px;
  border-width: 0 1px 1px;
  border-color: var(--muted);
  background: none;
  color: var(--muted);
  font:
    9px / 13px system-ui,
    sans-serif;
}
