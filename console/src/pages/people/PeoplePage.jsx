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
import { labelOf } from '../../labels';

const PAGE_ROWS = 10;

function Claim({ person, field, name, onReleased }) {
  const { session } = useConsole();
  const value = person[field];
  if (!value) return <span className="muted">Released</span>;
  const release = () =>
    session
      .send('POST', `/ops/users/${person.id}/release`, { [field]: value })
      .then(() => onReleased(value));
  return (
    <div className="spread">
      {value}
      <ConfirmButton
        label={`Release ${name}`}
        title={`Release ${value}?`}
        confirmLabel="Release"
        action={release}
      >
        It is taken off {person.fullName}’s profile, so that its real holder can register with it.
      </ConfirmButton>
    </div>
  );
}

function Person({ person, onReleased }) {
  const { format } = useConsole();
  const claim = (field, name) => <Claim {...{ person, field, name, onReleased }} />;
  return (
    <Card title={person.fullName}>
      <div className="person">
        <Facts
          facts={{
            Phone: claim('phone', 'phone'),
            'National ID': claim('nationalId', 'ID'),
            'Google account': person.email,
            Role: person.roles.map(labelOf).join(', '),
            Registered: format.time(person.createdAt),
          }}
        />
        <div className="stack">
          {person.licencePhotoId && (
            <Photo mediaId={person.licencePhotoId} title="Driver’s licence">
              Licence {person.licenceNumber}
            </Photo>
          )}
          <Link href={`/inbox/${person.id}`} className="button">
            Write to them
          </Link>
        </div>
      </div>
    </Card>
  );
}

function Results({ search }) {
  const list = usePagedList('/ops/users', { search }, { pageRows: PAGE_ROWS });
  const [released, setReleased] = useState(null);
  function showReleased(value) {
    setReleased(value);
    return list.mutate();
  }
  return (
    <>
      {released && <Notice tone="success">Released {released}.</Notice>}
      <Paged
        list={list}
        empty={
          <Empty icon={UserSearch} title="Nobody matches">
            A phone or national ID has to be typed in full. If nobody holds it, it is free to use.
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
  // Not in the address, which would leave people's numbers in the browser's history.
  const [search, setSearch] = useState('');
  return (
    <Page title="People">
      <SearchBox label="Phone, national ID or name" value={search} onSearch={setSearch} />
      {search ? (
        <Results key={search} search={search} />
      ) : (
        <Empty icon={UserSearch} title="Find a driver or an owner">
          Write to them, or release a phone or national ID that they claimed falsely.
        </Empty>
      )}
    </Page>
  );
}
