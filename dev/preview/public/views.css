.map,
.map > div,
.viewfinder {
  position: absolute;
  inset: 0;
  overflow: hidden;
  isolation: isolate;
}

/* The credit fits in the margin below the app's floating buttons. */
.map > small {
  position: absolute;
  inset: auto auto 0 0;
  padding: 0 6px;
  border-top-right-radius: 6px;
  font: 9px/13px Inter-Regular;
}

.map-grid .leaflet-tile {
  background-image:
    linear-gradient(currentColor 2px, transparent 0),
    linear-gradient(90deg, currentColor 2px, transparent 0);
  background-size: 64px 64px;
  opacity: 0.6;
}

/* Hides the seams between tiles at a fractional zoom. */
.map-streets .leaflet-tile {
  mix-blend-mode: plus-lighter;
}

.map-marker {
  display: flex;
  flex-direction: column;
  padding: 0;
  border: 0;
  background: none;
  translate: -50% -50%;
  cursor: pointer;
}
.leaflet-marker-icon > div {
  pointer-events: none;
}
button.map-marker {
  pointer-events: auto;
}

.viewfinder {
  background: black;
  pointer-events: none;

  img {
    width: 100%;
    height: 100%;
    object-fit: cover;
    filter: brightness(0.9);
  }
  &[data-torch='true'] img {
    filter: brightness(1.25);
  }
}
