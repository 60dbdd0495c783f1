import { BadgePercent, ClipboardCheck, Inbox, Package, SearchX, Truck, Users } from 'lucide-react';
import useSWR from 'swr';
import { Link, Redirect, Route, Switch, useLocation, useRoute } from 'wouter';
import { Brand } from './components/Brand';
import { Button } from './components/Button';
import { Empty } from './components/Empty';
import { useConsole } from './hooks/useConsole';
import { POLLED, useLiveUpdates } from './hooks/useLiveUpdates';
import { BenefitsPage } from './pages/benefits/BenefitsPage';
import { InboxPage } from './pages/inbox/InboxPage';
import { EditOfferPage } from './pages/offers/EditOfferPage';
import { NewOfferPage } from './pages/offers/NewOfferPage';
import { OffersPage } from './pages/offers/OffersPage';
import { PeoplePage } from './pages/people/PeoplePage';
import { ReviewPage } from './pages/review/ReviewPage';
import { TripPage } from './pages/trips/TripPage';
import { TripsPage } from './pages/trips/TripsPage';

// `count` names a figure of /ops/summary, and the word that a screen reader adds to it.
const SECTIONS = [
  { href: '/offers', label: 'Offers', icon: Package },
  { href: '/review', label: 'Review', icon: ClipboardCheck, count: 'waiting' },
  { href: '/trips', label: 'Trips', icon: Truck, count: 'silent' },
  { href: '/inbox', label: 'Inbox', icon: Inbox, count: 'unanswered' },
  { href: '/people', label: 'People', icon: Users },
  { href: '/benefits', label: 'Benefits', icon: BadgePercent },
];

function Sidebar() {
  const { session } = useConsole();
  const [location] = useLocation();
  const { data: summary } = useSWR('/ops/summary', POLLED);
  return (
    <aside className="sidebar">
      <Brand />
      <nav aria-label="Sections">
        {SECTIONS.map(({ href, label, icon: Icon, count }) => (
          <Link
            key={href}
            href={href}
            aria-current={location.startsWith(href) ? 'page' : undefined}
          >
            <Icon size={20} />
            {label}
            {summary?.[count] > 0 && (
              <span className="count" role="img" aria-label={`${summary[count]} ${count}`}>
                {summary[count]}
              </span>
            )}
          </Link>
        ))}
      </nav>
      <footer>
        <span className="muted small">{session.agent.email}</span>
        <Button onClick={session.signOut}>Sign out</Button>
      </footer>
    </aside>
  );
}

export function Layout() {
  const [, openTrip] = useRoute('/trips/:id');
  useLiveUpdates(openTrip?.id ?? null);
  return (
    <div className="shell">
      <Sidebar />
      <main className="page">
        <Switch>
          <Route path="/">
            <Redirect to="/offers" replace />
          </Route>
          <Route path="/offers" component={OffersPage} />
          <Route path="/offers/new" component={NewOfferPage} />
          <Route path="/offers/:id">{({ id }) => <EditOfferPage key={id} id={id} />}</Route>
          <Route path="/review" component={ReviewPage} />
          <Route path="/trips" component={TripsPage} />
          <Route path="/trips/:id">{({ id }) => <TripPage key={id} id={id} />}</Route>
          <Route path="/inbox/:id?">{({ id }) => <InboxPage threadId={id} />}</Route>
          <Route path="/people" component={PeoplePage} />
          <Route path="/benefits" component={BenefitsPage} />
          <Route>
            <Empty icon={SearchX} title="There is no such page">
              Choose a section from the menu.
            </Empty>
          </Route>
        </Switch>
      </main>
    </div>
  );
}
