import { Link } from 'wouter';
import { Chip } from '../../components/Chip';
import { Card, Facts, PhoneLink } from '../../components/Page';
import { Photo } from '../../components/Photo';
import { useConsole } from '../../hooks/useConsole';
import { labelOf } from '../../labels';

function Contact({ name, phone, chatHref }) {
  return (
    <>
      {name ?? 'Deleted account'}
      <div className="row">
        {phone && <PhoneLink phone={phone} />}
        {name && chatHref && (
          <Link href={chatHref} aria-label={`Write to ${name}`}>
            Write
          </Link>
        )}
      </div>
    </>
  );
}

export function People({ service: { id, offer }, row: { driver, owner } }) {
  const contact = (user) => (
    <Contact name={user.fullName} phone={user.phone} chatHref={`/inbox/${user.id}?service=${id}`} />
  );
  return (
    <Card title="People">
      <Facts
        facts={{
          Driver: contact(driver),
          Owner: owner.id !== driver.id && contact(owner),
          Shipper: <Contact name={offer.shipperName} phone={offer.shipperPhone} />,
        }}
      />
    </Card>
  );
}

export function Terms({ service: { offer, vehicle, trailer } }) {
  const { format } = useConsole();
  return (
    <Card title="Terms">
      <Facts
        facts={{
          Truck: `${vehicle.plate} · ${vehicle.brand} · ${labelOf(vehicle.bodyType)}`,
          Trailer: trailer && `${trailer.plate} · ${trailer.trailerType}`,
          Cargo: `${offer.cargoType}, ${format.kg(offer.weightKg)}`,
          Description: offer.cargoDescription,
          Pickup: `${format.time(offer.pickupFrom)} to ${format.time(offer.pickupTo)}`,
          'Deliver by': format.time(offer.deliveryBy),
          Distance: format.km(offer.distanceKm),
          Pay: format.money(offer.payAmount, offer.currency),
        }}
      />
    </Card>
  );
}

export function Photos({ service: { photos, status, endedAt } }) {
  const { format } = useConsole();
  const cameLate = (photo) => status === 'cancelled' && photo.receivedAt > endedAt;
  return (
    <Card title="Photos">
      {photos.length === 0 && <p className="muted">No photos have arrived.</p>}
      <div className="photos">
        {photos.map((photo) => (
          <Photo key={photo.id} mediaId={photo.mediaId} title={labelOf(photo.kind)}>
            <strong>{labelOf(photo.kind)}</strong>
            <div className="muted">Taken {format.time(photo.takenAt)}</div>
            {photo.lat !== null && photo.lng !== null && (
              <div className="muted">
                At {photo.lat.toFixed(4)}, {photo.lng.toFixed(4)}
              </div>
            )}
            {cameLate(photo) && <Chip tone="warning">After cancellation</Chip>}
          </Photo>
        ))}
      </div>
    </Card>
  );
}
