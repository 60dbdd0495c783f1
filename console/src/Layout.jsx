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
import { UnsentNotices } from './pages/inbox/UnsentNotices';
import * as pages from './lazyPages';
import { FinderButton } from './pages/search/FinderButton';
import { SignOutButton } from './SignOutButton';
import { texts } from './texts';

// `counts` name figures of /ops/summary.
const SECTIONS = [
  { name: 'queue', icon: ListTodo, counts: ['queued'] },
  { name: 'offers', icon: Package, counts: ['needingTimes'] },
  { name: 'review', icon: ClipboardCheck, counts: ['waiting'] },
  { name: 'trips', icon: Truck, counts: ['unsettled'] },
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
  const summary = {
    ...useSWR('/ops/summary', POLLED).data,
    ...useSWR('/ops/unanswered', POLLED).data,
  };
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
            <Count figures={counts.filter((figure) => summary[figure] > 0)} summary={summary} />
          </Link>
        ))}
      </nav>
      <footer>
        {summary.arePhotosFailing && <Notice tone="error">{t('photosFailing')}</Notice>}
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
  pages.usePreloadedPages();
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
          <Route path="/queue" component={pages.QueuePage} />
          <Route path="/offers" component={pages.OffersPage} />
          <Route path="/offers/new" component={pages.NewOfferPage} />
          <Route path="/offers/import" component={pages.ImportPage} />
          <Route path="/offers/:id/copy">
            {({ id }) => <pages.CopyOfferPage key={id} id={id} />}
          </Route>
          <Route path="/offers/:id">{({ id }) => <pages.EditOfferPage key={id} id={id} />}</Route>
          <Route path="/review" component={pages.ReviewPage} />
          <Route path="/trips" component={pages.TripsPage} />
          <Route path="/trips/:id">{({ id }) => <pages.TripPage key={id} id={id} />}</Route>
          <Route path="/inbox/:id?">{({ id }) => <pages.InboxPage threadId={id} />}</Route>
          <Route path="/payments" component={pages.PaymentsPage} />
          <Route path="/people" component={pages.PeoplePage} />
          <Route path="/alerts" component={pages.AlertsPage} />
          <Route path="/people/:id">{({ id }) => <pages.PersonPage id={id} />}</Route>
          <Route path="/benefits" component={pages.BenefitsPage} />
          <Route path="/diagnostics" component={pages.DiagnosticsPage} />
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
