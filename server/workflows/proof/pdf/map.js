import { ATLAS_CREDIT, mapColours } from '@freight/domain/atlas/mapColours';
import {
  boundsOf,
  fitView,
  scaleBarOf,
  svgLine,
  visiblePoints,
} from '@freight/domain/atlas/mapView';
import { layOutLand } from '@freight/domain/atlas/outlineScene';
import { boxAround, placeTownLabels, TOWN_FONT_SIZE } from '@freight/domain/atlas/townLabels';
import { palette } from '@freight/domain/palette';
import { splitPath } from '@freight/domain/tracking/path';

const HEIGHT = 168;
// The atlas lays a map out in a screen's pixels, and paper takes finer detail.
const POINTS_A_PIXEL = 0.56;
const TOWNS_NAMED = 9;
const STOP_FONT_SIZE = 14;
const STOP_COLOURS = { pickup: mapColours.origin, delivery: mapColours.destination };

/** Writes one line whose middle is at `y`. Gives the box that it takes. */
function write({ doc, setStyle }, words, style, size, placeOf) {
  setStyle(style, { size });
  const width = doc.widthOfString(words);
  const { x, y } = placeOf(width);
  doc.text(words, x, y, { lineBreak: false, baseline: 'middle' });
  return { left: x, right: x + width, top: y - size, bottom: y + size };
}

function drawLand({ doc }, view) {
  const { abroad, home, settlements } = layOutLand(view);
  doc.rect(0, 0, view.size.width, view.size.height).fill(mapColours.sea);
  if (abroad) doc.path(abroad).fillAndStroke(mapColours.abroad, mapColours.border);
  if (home) doc.path(home).fillAndStroke(mapColours.home, mapColours.border);
  if (settlements) doc.path(settlements).fill(mapColours.settlement);
}

function drawPath({ doc }, view, path) {
  const { roads, gaps } = splitPath(path);
  doc.save().lineCap('round').lineJoin('round').lineWidth(3.5);
  for (const road of roads) doc.path(svgLine(road, view)).stroke(mapColours.driven);
  doc.lineWidth(2).dash(3, { space: 6 });
  for (const gap of gaps) doc.path(svgLine(gap, view)).stroke(mapColours.driven);
  doc.restore();
}

/** The upper stop is named above its dot and the lower one below. Gives the boxes that they take. */
function drawStops(sheet, view, stops) {
  const northFirst = [...stops].sort((a, b) => b.point.lat - a.point.lat);
  return northFirst.flatMap(({ kind, town, point }, at) => {
    const dot = view.project(point);
    sheet.doc
      .lineWidth(2.5)
      .circle(dot.x, dot.y, 7)
      .fillAndStroke(STOP_COLOURS[kind], palette.card);
    const name = write(sheet, town, 'strong', STOP_FONT_SIZE, (width) => ({
      x: Math.max(8, Math.min(dot.x - width / 2, view.size.width - width - 8)),
      y: dot.y + (at === 0 ? -20 : 19),
    }));
    return [boxAround(dot, 12), name];
  });
}

function drawTowns(sheet, view, path, occupied) {
  const lines = [visiblePoints(path, view, 8)];
  const labels = placeTownLabels({ ...view, occupied, lines, limit: TOWNS_NAMED });
  for (const { town, x, y, textX } of labels) {
    sheet.doc.circle(x, y, 2).fill(mapColours.town);
    write(sheet, town.name, 'note', TOWN_FONT_SIZE, () => ({ x: textX, y }));
  }
}

function drawScale(sheet, view) {
  const { width, height } = view.size;
  const [bar, y] = [scaleBarOf(view, 80), height - 14];
  sheet.doc.rect(12, y - 1, bar.width, 2).fill(mapColours.townName);
  write(sheet, `${bar.km} km`, 'note', 10, () => ({ x: 18 + bar.width, y }));
  write(sheet, ATLAS_CREDIT, 'note', 10, (across) => ({ x: width - across - 12, y }));
  return { left: 0, right: width, top: y - 10, bottom: height };
}

/** A cell with the driven `path` between the two `stops`, over the atlas. */
export const routeMap = (sheet, stops, path) => (width) => ({
  height: HEIGHT,
  draw(x, y) {
    const size = { width: width / POINTS_A_PIXEL, height: HEIGHT / POINTS_A_PIXEL };
    const view = fitView(boundsOf([...stops.map(({ point }) => point), ...path]), size);
    sheet.doc.save().roundedRect(x, y, width, HEIGHT, 6).clip();
    sheet.doc.translate(x, y).scale(POINTS_A_PIXEL);
    drawLand(sheet, view);
    drawPath(sheet, view, path);
    drawTowns(sheet, view, path, [...drawStops(sheet, view, stops), drawScale(sheet, view)]);
    sheet.doc.restore();
  },
});
