import { missingCategory } from '@freight/domain/licence';
import { Link } from 'wouter';
import { Chip } from '../../components/Chip';
import { Facts, PhoneLink } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

export function Expiry({ date }) {
  const t = useTexts(texts);
  const { format, today } = useConsole();
  return (
    <>
      {format.date(date)} {date < today && <Chip tone="error">{t('expired')}</Chip>}
    </>
  );
}

function Person({ person }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const { nationalId } = person;
  return (
    <>
      <Link href={`/people/${person.id}`}>{person.fullName}</Link>
      <div className="muted small">
        {nationalId ? t('nationalId', { number: format.nationalId(nationalId) }) : t('idReleased')}
      </div>
      <div className="small">{person.phone && <PhoneLink phone={person.phone} />}</div>
    </>
  );
}

export function Details({ item }) {
  const t = useTexts(texts);
  const { format, region } = useConsole();
  const { driver } = item;
  const needed = missingCategory(driver?.licenceCategory, item, region);
  const isVehicle = item.kind === 'vehicle';
  const missingDriver = isVehicle && <Chip tone="warning">{t('noDriver')}</Chip>;
  return (
    <div className="halves">
      <Facts
        facts={{
          [t('type')]: isVehicle ? format.label('bodyType', item.bodyType) : item.trailerType,
          [t('model')]: isVehicle && `${item.brand} ${item.modelYear}`,
          [t('capacity')]: format.weight(item.capacityKg),
          [t('insuredUntil')]: isVehicle && <Expiry date={item.insuranceExpiry} />,
          [t('roadworthyUntil')]: item.roadworthinessExpiry && (
            <Expiry date={item.roadworthinessExpiry} />
          ),
        }}
      />
      <Facts
        facts={{
          [format.label('role', 'owner')]: <Person person={item.owner} />,
          [format.label('role', 'driver')]: driver ? (
            <>
              <Person person={driver} />
              {item.isDriverInvited && <Chip tone="neutral">{t('invited')}</Chip>}
            </>
          ) : (
            missingDriver
          ),
          [t('licence')]: driver?.licenceNumber && (
            <>
              {driver.licenceNumber} · {driver.licenceCategory}{' '}
              {needed && <Chip tone="warning">{t('needsCategory', { needed })}</Chip>}
            </>
          ),
          [t('licenceUntil')]: driver?.licenceExpiry && <Expiry date={driver.licenceExpiry} />,
        }}
      />
    </div>
  );
}
