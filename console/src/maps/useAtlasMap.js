import 'leaflet/dist/leaflet.css';
import { ABROAD_RINGS, HOME_RINGS } from '@freight/domain/atlas/data/outlines';
import { ATLAS_CREDIT, mapColours } from '@freight/domain/atlas/mapColours';
import { boxAround, placeTownLabels } from '@freight/domain/atlas/townLabels';
import L from 'leaflet';
import { useEffect, useRef, useState } from 'react';
import { useTexts } from '../hooks/useTexts';
import { texts } from './texts';

const PIXELS_PER_TOWN = 9000;
const PIN_RADIUS = 16;
const MAINLAND = HOME_RINGS.reduce((a, b) => (b.length > a.length ? b : a));

/** Leaflet reads a string as HTML, so all text is handed to it inside an element. */
function textElement(text, className = '') {
  return Object.assign(document.createElement('span'), { textContent: text, className });
}

/** A marker drawn by the `pin` rules of the style sheet. */
export function pin(point, { kind, size, text = '', label, onOpen, ...options }) {
  const html = textElement(text, `pin ${kind}`);
  html.setAttribute('aria-hidden', true);
  const icon = L.divIcon({ html, className: '', iconSize: [size, size] });
  return L.marker(point, { icon, ...options })
    .on('click', () => onOpen?.())
    .on('keypress', ({ originalEvent }) => originalEvent.key === 'Enter' && onOpen?.())
    .on('add', ({ target }) => target.getElement().setAttribute('aria-label', label))
    .bindTooltip(textElement(label), { direction: 'top', offset: [0, -size / 2] });
}

function drawLand(map) {
  const draw = (rings, fillColor) =>
    L.polygon(
      rings.map((ring) => [ring]),
      { fillColor, fillOpacity: 1, color: mapColours.border, weight: 1, interactive: false },
    ).addTo(map);
  draw(ABROAD_RINGS, mapColours.abroad);
  draw(HOME_RINGS, mapColours.home);
}

function boxesOfControls(container) {
  const { x, y } = container.getBoundingClientRect();
  return [...container.querySelectorAll('.leaflet-control')].map((control) => {
    const { left, right, top, bottom } = control.getBoundingClientRect();
    return { left: left - x, right: right - x, top: top - y, bottom: bottom - y };
  });
}

function keepTownsNamed(map) {
  const names = L.layerGroup().addTo(map);
  map.on('moveend redrawn', () => {
    const occupied = boxesOfControls(map.getContainer());
    const lines = [];
    map.eachLayer((layer) => {
      if (layer.options.isRoute) lines.push(layer.getLatLngs());
      if (layer.options.pane !== 'markerPane') return;
      occupied.push(boxAround(map.latLngToContainerPoint(layer.getLatLng()), PIN_RADIUS));
    });
    const { x: width, y: height } = map.getSize();
    const labels = placeTownLabels({
      project: (town) => map.latLngToContainerPoint(town),
      size: { width, height },
      occupied,
      lines,
      limit: Math.ceil((width * height) / PIXELS_PER_TOWN),
    });
    names.clearLayers();
    for (const { town, isLeft } of labels) {
      const html = textElement(town.name, isLeft ? 'town-name on-left' : 'town-name');
      const icon = L.divIcon({ html, className: '', iconSize: [0, 0] });
      names.addLayer(
        L.marker(town, { icon, interactive: false, keyboard: false, pane: 'shadowPane' }),
      );
    }
  });
}

/** A Leaflet map of the bundled outlines and towns, showing the country. Returns `[ref, map]`. */
export function useAtlasMap() {
  const t = useTexts(texts);
  const container = useRef(null);
  const [map, setMap] = useState(null);

  useEffect(() => {
    const created = L.map(container.current, {
      zoomControl: false,
      minZoom: 2,
      maxZoom: 15,
      zoomSnap: 0.25,
      // The wheel scrolls the page until the map is clicked.
      scrollWheelZoom: false,
      // An animation that outlives its page throws inside Leaflet.
      zoomAnimation: false,
    });
    created.on('focus click', () => created.scrollWheelZoom.enable());
    created.on('blur mouseout', () => created.scrollWheelZoom.disable());
    created.attributionControl.setPrefix(false).addAttribution(ATLAS_CREDIT);
    L.control.scale({ imperial: false }).addTo(created);
    keepTownsNamed(created);
    created.fitBounds(MAINLAND);
    drawLand(created);
    setMap(created);
    return () => created.remove();
  }, []);

  useEffect(() => {
    if (!map) return;
    const zoom = L.control
      .zoom({ zoomInTitle: t('zoomIn'), zoomOutTitle: t('zoomOut') })
      .addTo(map);
    return () => zoom.remove();
  }, [map, t]);

  return [container, map];
}

/** Keeps what `draw()` returns on the map. Memoise `draw`: a new one replaces the layers. */
export function useLayers(map, draw) {
  useEffect(() => {
    if (!map) return;
    const group = L.layerGroup(draw()).addTo(map);
    map.fire('redrawn');
    return () => group.remove();
  }, [map, draw]);
}
