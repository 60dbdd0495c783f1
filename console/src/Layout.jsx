import {
  BadgePercent,
  Banknote,
  Bug,
  ClipboardCheck,
  Inbox,
  ListTodo,
  Package,
  SearchX,
  TriangleAlert,
  Truck,
  Users,
} from 'lucide-react';
import { useReducer } from 'react';
import useSWR from 'swr';
import { Link, Redirect, Route, Switch, useLocation, useRoute } from 'wouter';
import { Brand } from './components/Brand';
import { Empty } from './components/Empty';
import { LanguageSwitch } from './components/LanguageSwitch';
import { Notice } from './components/Notice';
import { useConsole } from './hooks/useConsole';
import { POLLED, useLiveUpdates } from './hooks/useLiveUpdates';
import { useTexts } from './hooks/useTexts';
import { viewOf } from './hooks/useView';
import { AlertsPage } from './pages/alerts/AlertsPage';
import { BenefitsPage } from './pages/benefits/BenefitsPage';
import { DiagnosticsPage } from './pages/diagnostics/DiagnosticsPage';
import { ImportPage } from './pages/import/ImportPage';
import { InboxPage } from './pages/inbox/InboxPage';
import { UnsentNotices } from './pages/inbox/UnsentNotices';
import { PaymentsPage } from './pages/money/PaymentsPage';
import { EditOfferPage } from './pages/offers/EditOfferPage';
import { CopyOfferPage, NewOfferPage } from './pages/offers/NewOfferPage';
import { OffersPage } from './pages/offers/OffersPage';
import { PeoplePage } from './pages/people/PeoplePage';
import { PersonPage } from './pages/people/PersonPage';
import { QueuePage } from './pages/queue/QueuePage';
import { ReviewPage } from './pages/review/ReviewPage';
import { FinderButton } from './pages/search/FinderButton';
import { TripPage } from './pages/trips/TripPage';
import { TripsPage } from './pages/trips/TripsPage';
import { SignOutButton } from './SignOutButton';
import { texts } from './texts';

// `counts` name figures of /ops/summary.
const SECTIONS = [
  { name: 'queue', icon: ListTodo, counts: ['queued'] },
  { name: 'offers', icon: Package, counts: ['needingTimes'] },
  { name: 'review', icon: ClipboardCheck, counts: ['waiting'] },
  { name: 'trips', icon: Truck, counts: ['unsettled', 'silent'] },
  { name: 'inbox', icon: Inbox, counts: ['unanswered'] },
  { name: 'payments', icon: Banknote },
  { name: 'people', icon: Users },
  { name: 'benefits', icon: BadgePercent },
  { name: 'alerts', icon: TriangleAlert, counts: ['unplaced', 'limited'] },
  { name: 'diagnostics', icon: Bug },
];

function Count({ figures, summary }) {
  const t = useTexts(texts);
  if (figures.length === 0) return null;
  const said = figures
    .map((figure) => t(`counts.${figure}`, { count: summary[figure] }))
    .join(', ');
  return (
    <span className="count" role="img" aria-label={said} title={said}>
      {figures.reduce((sum, figure) => sum + summary[figure], 0)}
    </span>
  );
}

function Sidebar({ onOpen }) {
  const t = useTexts(texts);
  const { session } = useConsole();
  const [location] = useLocation();
  const { data: summary } = useSWR('/ops/summary', POLLED);
  return (
    <aside className="sidebar">
      <Brand />
      <FinderButton />
      <nav aria-label={t('menu')}>
        {SECTIONS.map(({ name, icon: Icon, counts = [] }) => (
          <Link
            key={name}
            href={`/${name}`}
            onClick={() => onOpen(`/${name}`)}
            aria-current={location.startsWith(`/${name}`) ? 'page' : undefined}
          >
            <Icon size={20} />
            {t(`sections.${name}`)}
            <Count figures={counts.filter((figure) => summary?.[figure] > 0)} summary={summary} />
          </Link>
        ))}
      </nav>
      <footer>
        {summary?.arePhotosFailing && <Notice tone="error">{t('photosFailing')}</Notice>}
        <LanguageSwitch />
        <span className="muted small">{session.agent.email}</span>
        <SignOutButton />
      </footer>
    </aside>
  );
}

export function Layout() {
  const t = useTexts(texts);
  const [, openTrip] = useRoute('/trips/:id');
  useLiveUpdates(openTrip?.id ?? null);
  const { session } = useConsole();
  const [visit, nextVisit] = useReducer((count) => count + 1, 0);

  // Back returns to a section as it was left. The menu starts it again from its first page.
  function startAfresh(path) {
    viewOf(session.agent, path).forget();
    nextVisit();
  }

  return (
    <div className="shell">
      <Sidebar onOpen={startAfresh} />
      <main className="page">
        <UnsentNotices />
        <Switch key={visit}>
          <Route path="/">
            <Redirect to="/queue" replace />
          </Route>
          <Route path="/queue" component={QueuePage} />
          <Route path="/offers" component={OffersPage} />
          <Route path="/offers/new" component={NewOfferPage} />
          <Route path="/offers/import" component={ImportPage} />
          <Route path="/offers/:id/copy">{({ id }) => <CopyOfferPage key={id} id={id} />}</Route>
          <Route path="/offers/:id">{({ id }) => <EditOfferPage key={id} id={id} />}</Route>
          <Route path="/review" component={ReviewPage} />
          <Route path="/trips" component={TripsPage} />
          <Route path="/trips/:id">{({ id }) => <TripPage key={id} id={id} />}</Route>
          <Route path="/inbox/:id?">{({ id }) => <InboxPage threadId={id} />}</Route>
          <Route path="/payments" component={PaymentsPage} />
          <Route path="/people" component={PeoplePage} />
          <Route path="/alerts" component={AlertsPage} />
          <Route path="/people/:id">{({ id }) => <PersonPage id={id} />}</Route>
          <Route path="/benefits" component={BenefitsPage} />
          <Route path="/diagnostics" component={DiagnosticsPage} />
          <Route>
            <Empty icon={SearchX} title={t('noPage')}>
              {t('noPageHelp')}
            </Empty>
          </Route>
        </Switch>
      </main>
    </div>
  );
}
