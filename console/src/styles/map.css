.map.leaflet-container {
  isolation: isolate;
  height: 400px;
  border: 1px solid var(--card-border);
  border-radius: 16px;
  background: var(--map-sea);
  font: inherit;
  .leaflet-control-attribution {
    padding-right: 12px;
    font-size: 10px;
  }
  .leaflet-tooltip {
    font-size: 13px;
    white-space: pre;
  }
}
.trips-map {
  position: sticky;
  top: 16px;
  .map {
    height: calc(100vh - 220px);
    min-height: 400px;
  }
}
.trips {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(300px, 34%);
  align-items: start;
  gap: 12px;
}

.town-name {
  position: absolute;
  top: -8px;
  left: -2px;
  display: flex;
  align-items: center;
  gap: 4px;
  color: var(--map-town-name);
  font-size: 11px;
  line-height: 16px;
  white-space: nowrap;
  text-shadow:
    0 0 3px var(--map-home),
    0 0 3px var(--map-home);
  &::before {
    content: '';
    flex: none;
    width: 4px;
    height: 4px;
    border-radius: 2px;
    background: var(--map-town);
  }
  &.on-left {
    right: -2px;
    left: auto;
    flex-direction: row-reverse;
  }
}

.pin {
  display: grid;
  place-items: center;
  width: 100%;
  height: 100%;
  border: 2px solid var(--card);
  border-radius: 50%;
  background: var(--map-truck);
  color: var(--card);
  font-size: 11px;
  font-weight: 600;
  box-shadow: 0 1px 3px rgb(59 59 59 / 30%);
  &.origin {
    background: var(--map-origin);
  }
  &.destination {
    background: var(--map-destination);
  }
  &.stop {
    background: var(--map-stop);
  }
  &.reporting {
    background: var(--success);
  }
  &.silent {
    border-radius: 25%;
    background: var(--destructive);
  }
}

.legend {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
  color: var(--secondary-text);
  font-size: 13px;
  li {
    display: flex;
    align-items: center;
    gap: 6px;
  }
  .pin {
    width: 16px;
    height: 16px;
  }
}

@media (max-width: 1300px) {
  .trips {
    display: flex;
    flex-direction: column;
    align-items: stretch;
  }
  .trips-map {
    position: static;
    order: -1;
    .map {
      height: 320px;
      min-height: 0;
    }
  }
}
