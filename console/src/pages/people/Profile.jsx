import { roleOf } from '@freight/domain/vocabulary';
import { useState } from 'react';
import { ConfirmButton } from '../../components/Confirm';
import { Notice } from '../../components/Notice';
import { Card, Facts } from '../../components/Page';
import { Photo } from '../../components/Photo';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { Expiry } from '../review/Details';
import { texts } from './texts';

function Claim({ person, field, onReleased }) {
  const t = useTexts(texts);
  const { session, format } = useConsole();
  const value = person[field];
  if (!value) return <span className="muted">{t('isReleased')}</span>;
  const shown = format[field](value);
  const release = () =>
    session
      .send('POST', `/ops/users/${person.id}/release`, { [field]: value })
      .then(() => onReleased(shown));
  return (
    <div className="spread">
      {shown}
      <ConfirmButton
        label={t(`release.${field}`)}
        title={t('releaseQuestion', { value: shown })}
        confirmLabel={t('releaseConfirm')}
        action={release}
      >
        {t('releaseHelp', { name: person.fullName })}
      </ConfirmButton>
    </div>
  );
}

export function Profile({ person, onChanged }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const [released, setReleased] = useState(null);
  const { fullName, licenceNumber, licenceCategory, licenceExpiry, licencePhotoId } = person;
  const consent = person.consents.at(-1);
  function onReleased(value) {
    setReleased(value);
    return onChanged();
  }
  const claim = (field) => fullName && <Claim {...{ person, field, onReleased }} />;
  return (
    <Card title={t('profile')}>
      {released && <Notice tone="success">{t('released', { value: released })}</Notice>}
      <div className="person">
        <Facts
          facts={{
            [t('phone')]: claim('phone'),
            [t('nationalId')]: claim('nationalId'),
            [t('account')]: person.email,
            [t('role')]: fullName && format.label('role', roleOf(person.roles)),
            [t('licence')]: [licenceNumber, licenceCategory].filter(Boolean).join(' · '),
            [t('licenceUntil')]: licenceExpiry && <Expiry date={licenceExpiry} />,
            [t('registered')]: format.dateTime(person.createdAt),
            [t('consent')]: consent
              ? t('consentGiven', {
                  version: consent.policyVersion,
                  time: format.dateTime(consent.givenAt),
                })
              : t('noConsent'),
          }}
        />
        {licencePhotoId && (
          <Photo mediaId={licencePhotoId} title={t('licence')}>
            {t('licence')}
          </Photo>
        )}
      </div>
    </Card>
  );
}
