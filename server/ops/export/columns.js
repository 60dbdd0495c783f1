// A column is `[heading, read(row)]`. The file follows a spreadsheet set to Colombia, whatever the
// language of its words: decimal commas, and times without a zone.
import { regionDateTime } from '@freight/domain/region';
import { TERMS } from '@freight/domain/terms/table';
import { createFormat } from '@freight/domain/text/format';
import { eventOf } from '@freight/domain/tripFlow';

const HEADINGS = {
  status: { en: 'Status', es: 'Estado' },
  weightKg: { en: 'Weight (kg)', es: 'Peso (kg)' },
  plate: { en: 'Plate', es: 'Placa' },
  trailer: { en: 'Trailer', es: 'Remolque' },
  driverName: { en: 'Driver', es: 'Conductor' },
  ownerName: { en: 'Owner', es: 'Propietario' },
  assigned: { en: 'Accepted', es: 'Aceptación' },
  en_route_pickup: { en: 'Started', es: 'Inicio' },
  loading: { en: 'Arrived to load', es: 'Llegada al cargue' },
  in_transit: { en: 'Left loaded', es: 'Salida del cargue' },
  arrived: { en: 'Arrived to unload', es: 'Llegada al descargue' },
  delivered: { en: 'Delivered', es: 'Entrega' },
  cancelled: { en: 'Cancelled', es: 'Cancelación' },
  doubtful: { en: 'Has a doubtful time', es: 'Tiene alguna hora dudosa' },
  pickup: { en: 'Wait to load (min)', es: 'Espera en el cargue (min)' },
  delivery: { en: 'Wait to unload (min)', es: 'Espera en el descargue (min)' },
  over: { en: 'Past the free hours (min)', es: 'Exceso sobre las horas libres (min)' },
  distanceKm: { en: 'Distance (km)', es: 'Distancia (km)' },
  drivenKm: { en: 'Driven (km)', es: 'Recorrido (km)' },
  extras: { en: 'Extras', es: 'Adicionales' },
  waiting: { en: 'Waiting pay', es: 'Pago por espera' },
  deductions: { en: 'Deductions', es: 'Descuentos' },
  total: { en: 'Total', es: 'Total' },
  paid: { en: 'Paid', es: 'Pagado' },
  balance: { en: 'Balance', es: 'Saldo' },
  dueOn: { en: 'Due on', es: 'Vencimiento' },
  id: { en: 'Service id', es: 'Id del servicio' },
};

const YES = { en: 'Yes', es: 'Sí' };

// A spreadsheet would run the first kind, and turn the others into other numbers, or dates.
const FORMULA = /^\s*[=+\-@＝＋－＠]/;
const ALTERED = /^(0\d+|\d{12,}|\d+e\d+|\d+([-/.,:]\d+)+)$/i;

const typed = (text) => (FORMULA.test(text) || ALTERED.test(text) ? `'${text}` : text);
const decimal = (value) => value?.toString().replace('.', ',');

export function columnsFor({ language, region }) {
  const format = createFormat({ language, region });
  const time = (instant) => instant && regionDateTime(instant, region).replace('T', ' ');
  const stayAt = (stop, { stays }) => stays.find((stay) => stay.stop === stop);
  const each = (names, read) => names.map((name) => [name, (row) => read(row, name)]);
  const terms = (write, ...names) => each(names, ({ offer }, name) => write(offer[name]));
  const steps = (...statuses) => each(statuses, (row, status) => time(eventOf(row, status)?.at));

  return [
    ...terms(decimal, 'number'),
    ['status', ({ status }) => format.label('status', status)],
    ...terms(typed, 'shipperName', 'customerReference', 'manifestNumber'),
    ...terms(typed, 'originCity', 'originDepartment', 'destCity', 'destDepartment', 'cargoType'),
    ...terms(decimal, 'weightKg'),
    ...each(['plate', 'trailer', 'driverName', 'ownerName'], (row, name) => typed(row[name])),
    ...terms(time, 'pickupFrom', 'pickupTo', 'deliveryBy'),
    ...steps('assigned', 'en_route_pickup', 'loading', 'in_transit'),
    ['arrived', (row) => time(stayAt('delivery', row)?.arrivedAt)],
    // A Delivered tap after a cancellation, or a cancellation that an agent overruled, ended nothing.
    ...each(['delivered', 'cancelled'], (row, end) =>
      row.status === end ? time(eventOf(row, end)?.at) : null,
    ),
    [
      'doubtful',
      ({ events, marks }) =>
        [...events, ...marks].some((tap) => tap.isDoubtful) ? YES[language] : null,
    ],
    ...each(['pickup', 'delivery'], (row, stop) => stayAt(stop, row)?.minutes),
    [
      'over',
      ({ stays }) =>
        stays.some((stay) => stay.freeUntil)
          ? stays.reduce((sum, stay) => sum + stay.overMinutes, 0)
          : null,
    ],
    ...terms(decimal, 'distanceKm'),
    ['drivenKm', ({ drivenKm }) => decimal(drivenKm)],
    ...terms(typed, 'currency'),
    ...terms(decimal, 'payAmount'),
    ...each(['extras', 'waiting', 'deductions', 'total', 'paid', 'balance'], ({ account }, name) =>
      decimal(account?.[name]),
    ),
    ['dueOn', ({ account }) => account?.dueOn],
    ['id', ({ id }) => id],
  ].map(([name, read]) => [(HEADINGS[name] ?? TERMS[name].label)[language], read]);
}
