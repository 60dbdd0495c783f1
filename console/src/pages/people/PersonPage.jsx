import useSWR from 'swr';
import { Link } from 'wouter';
import { Chip } from '../../components/Chip';
import { Tabs } from '../../components/Filters';
import { Loadable } from '../../components/Loadable';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { Devices } from '../diagnostics/Devices';
import { LogLines } from '../diagnostics/LogLines';
import { Fleet } from './Fleet';
import { Profile } from './Profile';
import { Services } from './Services';
import { SuspensionButton } from './Suspension';
import { texts } from './texts';

const PANELS = {
  vehicle: (userId) => <Fleet userId={userId} kind="vehicle" />,
  trailer: (userId) => <Fleet userId={userId} kind="trailer" />,
  active: (userId) => <Services userId={userId} section="active" />,
  history: (userId) => <Services userId={userId} section="history" />,
  cancelled: (userId) => <Services userId={userId} section="cancelled" />,
  phones: (userId) => (
    <>
      <Devices userId={userId} />
      <LogLines userId={userId} />
    </>
  ),
};

function Person({ person, onChanged }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const [{ tab }, setFilter] = useUrlFilters({ tab: 'vehicle' });
  const { id, fullName, deletedAt, suspendedAt, suspensionNote: note } = person;
  return (
    <Page
      title={fullName ?? (deletedAt ? t('deleted') : t('noProfile'))}
      badge={suspendedAt && <Chip tone="error">{t('suspended')}</Chip>}
      back={{ href: '/people', label: t('title') }}
      actions={
        !deletedAt && (
          <>
            <Link href={`/inbox/${id}`} className="button">
              {t('write')}
            </Link>
            <SuspensionButton person={person} onChanged={onChanged} />
          </>
        )
      }
    >
      {suspendedAt && (
        <Notice tone="warning">
          {t('suspendedSince', { time: format.dateTime(suspendedAt), note })}
        </Notice>
      )}
      {!deletedAt && <Profile person={person} onChanged={onChanged} />}
      <p>{t('tally', person.services)}</p>
      <div className="row">
        <Tabs
          label={t('show')}
          options={Object.keys(PANELS)}
          nameOf={(name) => t(`tabs.${name}`)}
          value={tab}
          onChange={(name) => setFilter('tab', name)}
        />
      </div>
      <div key={tab} className="stack">
        {Object.hasOwn(PANELS, tab) && PANELS[tab](id)}
      </div>
    </Page>
  );
}

export function PersonPage({ id }) {
  const query = useSWR(`/ops/users/${id}`);
  return (
    <Loadable query={query}>
      {(person) => <Person key={id} person={person} onChanged={() => query.mutate()} />}
    </Loadable>
  );
}
