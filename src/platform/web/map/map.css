.map-frame,
.map-frame > div {
  position: absolute;
  inset: 0;
  z-index: 0;
}

.map-frame .leaflet-container {
  background: none;
  font:
    10px/14px Poppins-Medium,
    sans-serif;
}

.map-frame[data-scheme='dark'] .street-tiles {
  filter: invert(1) hue-rotate(180deg) saturate(0.4) brightness(0.9);
}

.map-frame .leaflet-bottom {
  bottom: var(--map-padding-bottom);
  left: 20px;
}

.map-frame .leaflet-container .leaflet-control {
  margin: 0 0 4px;
  padding: 0;
  background: none;
  color: inherit;
}

.map-frame .leaflet-control a {
  color: inherit;
  text-decoration: underline;
}

.map-frame .leaflet-control-scale-line {
  padding: 0 0 2px;
  border: 0;
  border-bottom: 2px solid;
  background: none;
  color: inherit;
  font-size: 12px;
  text-shadow: none;
}

.map-pin,
.map-dot {
  position: absolute;
  display: flex;
  padding: 0;
  border: 0;
  background: none;
}

.map-pin {
  translate: -50% -100%;
  cursor: pointer;
}

.map-dot {
  translate: -50% -50%;
}
