// The cells of a proof's first page.
import { palette, tones } from '@freight/domain/palette';
import { receiptOf } from '@freight/domain/receipt';
import { eventOf } from '@freight/domain/tripFlow';
import { historyOf } from '@freight/domain/tripHistory';
import { describeStay } from '@freight/domain/waiting/describe';
import { BRAND } from '../brand.js';
import { routeMap } from './map.js';
import { columns, rowsOf, stack } from './sheet.js';

const joined = (...parts) => parts.filter(Boolean).join(' · ');

const brand = (sheet) => (width) => ({
  height: BRAND.size,
  draw(x, y) {
    const { doc } = sheet;
    doc.save().translate(x, y + 6);
    doc.roundedRect(0, 0, BRAND.size, BRAND.size, BRAND.radius).fill(BRAND.colour);
    doc.lineWidth(1).path(BRAND.body).fill(palette.card);
    doc.path(BRAND.wheels).fillAndStroke(palette.card, BRAND.colour).restore();
    const name = sheet.text('brand', BRAND.name)(width);
    name.draw(x + BRAND.size + 9, y + 13);
  },
});

export function masthead({ sheet, t, format, service, copy }) {
  const right = { align: 'right' };
  const title = stack([
    sheet.text('title', t('title'), right),
    sheet.text(
      'strong',
      joined(format.load(service.offer), format.label('proofCopy', copy)),
      right,
    ),
  ]);
  return columns([brand(sheet), title]);
}

/** The delivery, beside the cell of its `signature` if it has one. */
export function outcome({ sheet, t, format, timeOf, service }, signature) {
  const { receiverName: name } = receiptOf(service);
  const green = { colour: tones.success.text };
  const isAgents = service.deliveredBy === 'operations';
  const lines = stack([
    sheet.text('large', t('delivered', { time: timeOf(eventOf(service, 'delivered')) }), green),
    sheet.text('body', name && t('receivedBy', { name }), green),
    sheet.text('body', isAgents && format.label('outcome', 'delivered'), green),
  ]);
  if (!signature) return sheet.tinted(tones.success.tint, lines);
  return (width) => {
    const { height } = columns([null, signature])(width);
    return columns([sheet.tinted(tones.success.tint, lines, height), signature])(width);
  };
}

/** A cell for each document's remarks. */
export function remarks({ sheet, t, service }) {
  const title = sheet.text('strong', t('remarks'), { colour: tones.warning.text });
  return [...new Set(service.photos.map((photo) => photo.remarks))]
    .filter(Boolean)
    .map((words) => sheet.tinted(tones.warning.tint, stack([title, sheet.text('body', words)])));
}

export function sites({ sheet, t, service }) {
  const site = ({ kind, town, department, name, address, contactName }) => {
    const lines = stack([
      sheet.text('large', department?.includes(town) ? department : joined(town, department)),
      sheet.text('strong', name),
      sheet.text('body', address),
      sheet.text('body', contactName && t('contact', { name: contactName })),
    ]);
    return sheet.section(t(kind), lines);
  };
  return columns(service.stops.map(site));
}

export function particulars({ sheet, t, format, service, ownerName }) {
  const { offer, vehicle, trailer } = service;
  const fact = (label, value) =>
    value && stack([sheet.text('note', label), sheet.text('strong', value)]);
  const term = (name) => fact(format.term(name), offer[name]);
  const truck = joined(vehicle.plate, format.label('bodyType', vehicle.bodyType));
  const facts = rowsOf(4, [
    term('shipperName'),
    term('customerReference'),
    term('manifestNumber'),
    fact(format.term('cargoType'), joined(offer.cargoType, format.weight(offer.weightKg))),
    fact(format.label('role', 'driver'), service.driverName),
    fact(format.label('role', 'owner'), ownerName),
    fact(format.label('fleetKind', 'vehicle'), truck),
    fact(format.label('fleetKind', 'trailer'), trailer?.plate),
  ]);
  const description = stack([
    sheet.text('note', format.term('cargoDescription')),
    sheet.text('body', offer.cargoDescription),
  ]);
  return sheet.section(t('load'), ...facts, description);
}

export function times({ sheet, t, format, timeOf, service }) {
  const rows = historyOf({ ...service, changes: [] }).map(({ event, mark }) => {
    const name = event ? format.label('status', event.status) : format.label('mark', mark.kind);
    const time = sheet.text('body', timeOf(event ?? mark), { align: 'right' });
    return columns([sheet.text(event ? 'strong' : 'body', name), time], [3, 2], 4);
  });
  return sheet.section(t('times'), stack(rows, 8));
}

export function route({ sheet, t, service, path }) {
  const hasGaps = path.some(({ isAfterGap }) => isAfterGap);
  const note = path.length < 2 ? t('noTrack') : hasGaps && t('gaps');
  return sheet.section(t('route'), routeMap(sheet, service.stops, path), sheet.text('note', note));
}

/** A cell for each stop at which the truck's arrival is known. */
export const waits = ({ sheet, format, stays }) =>
  stays.map((stay) => {
    const { title, waited, span, free, obstacle, track } = describeStay(stay, format);
    const lines = stack([
      sheet.text('large', waited),
      sheet.text('body', span),
      ...[free, obstacle].map((line) => sheet.text('note', line)),
      sheet.text('note', track.text, { colour: tones[track.tone].text }),
    ]);
    return sheet.section(title, lines);
  });
