import { Card } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { labelOf } from '../../labels';

const NOTABLE_DELAY_MS = 5 * 60_000;

// Coordinates and departments change with their town, so they are not listed.
const termsFor = (format, currency) => ({
  originCity: ['Origin'],
  destCity: ['Destination'],
  distanceKm: ['Distance', format.km],
  pickupFrom: ['Pickup from', format.time],
  pickupTo: ['Pickup until', format.time],
  deliveryBy: ['Deliver by', format.time],
  cargoType: ['Cargo type'],
  cargoDescription: ['Cargo description'],
  weightKg: ['Weight', format.kg],
  payAmount: ['Pay', (amount) => format.money(amount, currency)],
  shipperName: ['Shipper'],
  shipperType: ['Shipper type', labelOf],
  shipperPhone: ['Shipper phone'],
});

function Step({ event: { status, occurredAt, receivedAt }, service }) {
  const { format } = useConsole();
  const cameLate = Math.abs(Date.parse(receivedAt) - Date.parse(occurredAt)) > NOTABLE_DELAY_MS;
  const { cancelledBy, cancelReason, cancelNote } = service;
  const isCancellation = status === 'cancelled';
  return (
    <li>
      <strong>
        {labelOf(status)}
        {isCancellation && ` by ${cancelledBy}`}
      </strong>
      <div className="muted small">
        {format.time(occurredAt)}
        {cameLate && `, received ${format.time(receivedAt)}`}
      </div>
      {isCancellation && (
        <p className="typed">
          {[cancelReason && labelOf(cancelReason), cancelNote].filter(Boolean).join(': ')}
        </p>
      )}
    </li>
  );
}

function Change({ change: { occurredAt, fields }, currency }) {
  const { format } = useConsole();
  const lines = Object.entries(termsFor(format, currency))
    .filter(([name]) => name in fields)
    .map(
      ([name, [label, show = String]]) =>
        `${label}: ${show(fields[name].from)} → ${show(fields[name].to)}`,
    );
  return (
    <li>
      <span className="muted small">{format.time(occurredAt)}</span>
      <p className="typed">{lines.join('\n') || 'The pickup or delivery point moved.'}</p>
    </li>
  );
}

export function Timeline({ service }) {
  return (
    <Card title="Timeline">
      <ol className="timeline">
        {service.events.map((event) => (
          <Step key={event.status} event={event} service={service} />
        ))}
      </ol>
      {service.changes.length > 0 && (
        <>
          <h3>Changed terms</h3>
          <ol className="stack">
            {service.changes.map((change) => (
              <Change key={change.id} change={change} currency={service.offer.currency} />
            ))}
          </ol>
        </>
      )}
    </Card>
  );
}
