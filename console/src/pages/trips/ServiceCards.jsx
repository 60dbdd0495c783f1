import { needsRelease } from '@freight/domain/proof';
import { wasTakenElsewhere } from '@freight/domain/tripFlow';
import { Link } from 'wouter';
import { Chip } from '../../components/Chip';
import { Card, Facts, PhoneLink } from '../../components/Page';
import { Photo } from '../../components/Photo';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { termFacts } from '../offers/termFacts';
import { Release } from '../proof/Release';
import { placeInWords } from './placeInWords';
import { texts } from './texts';

// The page's title and the People card show these.
const PLACED = ['originCity', 'destCity', 'shipperName', 'shipperPhone'];

function Contact({ name, phone, href, chatHref }) {
  const t = useTexts(texts);
  return (
    <>
      {name && href ? <Link href={href}>{name}</Link> : (name ?? t('people.deleted'))}
      <div className="row">
        {phone && <PhoneLink phone={phone} />}
        {name && chatHref && (
          <Link href={chatHref} aria-label={t('people.writeTo', { name })}>
            {t('people.write')}
          </Link>
        )}
      </div>
    </>
  );
}

export function People({ service: { id, offer }, row: { driver, owner } }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const contact = (user) => (
    <Contact
      name={user.fullName}
      phone={user.phone}
      href={`/people/${user.id}`}
      chatHref={`/inbox/${user.id}?service=${id}`}
    />
  );
  return (
    <Card title={t('people.title')}>
      <Facts
        facts={{
          [format.label('role', 'driver')]: contact(driver),
          [format.label('role', 'owner')]: owner.id !== driver.id && contact(owner),
          [format.term('shipperName')]: (
            <Contact name={offer.shipperName} phone={offer.shipperPhone} />
          ),
        }}
      />
    </Card>
  );
}

export function Terms({ service: { offer, vehicle, trailer } }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  return (
    <Card title={t('terms')}>
      <Facts
        facts={{
          [t('truck')]:
            `${vehicle.plate} · ${vehicle.brand} · ${format.label('bodyType', vehicle.bodyType)}`,
          [format.label('fleetKind', 'trailer')]:
            trailer && `${trailer.plate} · ${trailer.trailerType}`,
          ...termFacts(offer, format, { except: PLACED }),
        }}
      />
    </Card>
  );
}

export function Photos({ service: { photos, status, endedAt } }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  function timeOf(photo) {
    const time = format.dateTime(photo.at);
    return wasTakenElsewhere(photo) ? t('photos.added', { time }) : t('photos.taken', { time });
  }
  const cameLate = (photo) => status === 'cancelled' && photo.receivedAt > endedAt;
  return (
    <Card title={t('photos.title')}>
      {photos.length === 0 && <p className="muted">{t('photos.none')}</p>}
      <div className="photos">
        {photos.map((photo) => (
          <Photo
            key={photo.id}
            mediaId={photo.mediaId}
            title={format.label('photoKind', photo.kind)}
          >
            <strong>{format.label('photoKind', photo.kind)}</strong>
            <div className="muted">
              {timeOf(photo)}
              {photo.isDoubtful && ` · ${t('timeline.doubtful')}`}
            </div>
            {photo.lat !== null && photo.lng !== null && (
              <div className="muted">{placeInWords(photo, format)}</div>
            )}
            {photo.source && (
              <Chip tone={photo.source === 'gallery' ? 'warning' : 'neutral'}>
                {format.label('photoSource', photo.source)}
              </Chip>
            )}
            {cameLate(photo) && <Chip tone="warning">{t('photos.late')}</Chip>}
            {status === 'delivered' && needsRelease(photo) && <Release photo={photo} />}
          </Photo>
        ))}
      </div>
    </Card>
  );
}
