import { roleOf } from '@freight/domain/vocabulary';
import { UserSearch } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'wouter';
import { ConfirmButton } from '../../components/Confirm';
import { Empty } from '../../components/Empty';
import { SearchBox } from '../../components/Filters';
import { Notice } from '../../components/Notice';
import { Card, Facts, Page } from '../../components/Page';
import { Paged } from '../../components/Paged';
import { Photo } from '../../components/Photo';
import { useConsole } from '../../hooks/useConsole';
import { usePagedList } from '../../hooks/usePagedList';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

const PAGE_ROWS = 10;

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

function Person({ person, onReleased }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const claim = (field) => <Claim {...{ person, field, onReleased }} />;
  return (
    <Card title={person.fullName}>
      <div className="person">
        <Facts
          facts={{
            [t('phone')]: claim('phone'),
            [t('nationalId')]: claim('nationalId'),
            [t('account')]: person.email,
            [t('role')]: format.label('role', roleOf(person.roles)),
            [t('registered')]: format.dateTime(person.createdAt),
          }}
        />
        <div className="stack">
          {person.licencePhotoId && (
            <Photo mediaId={person.licencePhotoId} title={t('licence')}>
              {t('licenceNumber', { number: person.licenceNumber })}
            </Photo>
          )}
          <Link href={`/inbox/${person.id}`} className="button">
            {t('write')}
          </Link>
          <Link href={`/diagnostics/${person.id}`} className="button">
            {t('diagnostics')}
          </Link>
        </div>
      </div>
    </Card>
  );
}

function Results({ search }) {
  const t = useTexts(texts);
  const list = usePagedList('/ops/users', { search }, { pageRows: PAGE_ROWS });
  const [released, setReleased] = useState(null);
  function showReleased(value) {
    setReleased(value);
    return list.mutate();
  }
  return (
    <>
      {released && <Notice tone="success">{t('released', { value: released })}</Notice>}
      <Paged
        list={list}
        empty={
          <Empty icon={UserSearch} title={t('noMatch')}>
            {t('noMatchHelp')}
          </Empty>
        }
      >
        {(people) =>
          people.map((person) => (
            <Person key={person.id} person={person} onReleased={showReleased} />
          ))
        }
      </Paged>
    </>
  );
}

export function PeoplePage() {
  const t = useTexts(texts);
  // Not in the address, which would leave people's numbers in the browser's history.
  const [search, setSearch] = useState('');
  return (
    <Page title={t('title')}>
      <SearchBox label={t('search')} value={search} onSearch={setSearch} />
      {search ? (
        <Results key={search} search={search} />
      ) : (
        <Empty icon={UserSearch} title={t('start')}>
          {t('startHelp')}
        </Empty>
      )}
    </Page>
  );
}
