import { useEffect, useState } from 'react';
import { Loadable } from './components/Loadable';
import { Problem } from './language';
import { texts } from './texts';

const PRELOAD_AFTER_MS = 3000;
const preloads = [];

// Not React's `lazy`, which holds a page back for 300 ms once it has shown a fallback.
function lazyPage(load, name) {
  let Loaded = null;
  const preload = async () => void (Loaded ??= (await load())[name]);
  preloads.push(preload);

  return function LazyPage(props) {
    const [{ error }, setOutcome] = useState({});
    const isLoaded = Loaded !== null;
    useEffect(() => {
      if (isLoaded) return;
      preload().then(
        () => setOutcome({}),
        () => setOutcome({ error: new Problem(texts.pageMissing) }),
      );
    }, [isLoaded]);
    if (isLoaded) return <Loaded {...props} />;
    // A browser remembers that an import failed, so only a reload tries it again.
    return <Loadable query={{ error, mutate: () => location.reload() }} />;
  };
}

/** Fetches the other pages once the first is up, so that none goes missing after a deployment. */
export function usePreloadedPages() {
  useEffect(() => {
    const preloadAll = () => Promise.allSettled(preloads.map((preload) => preload()));
    const timer = setTimeout(preloadAll, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
}

export const AlertsPage = lazyPage(() => import('./pages/alerts/AlertsPage'), 'AlertsPage');
export const BenefitsPage = lazyPage(() => import('./pages/benefits/BenefitsPage'), 'BenefitsPage');
export const DiagnosticsPage = lazyPage(
  () => import('./pages/diagnostics/DiagnosticsPage'),
  'DiagnosticsPage',
);
export const ImportPage = lazyPage(() => import('./pages/import/ImportPage'), 'ImportPage');
export const InboxPage = lazyPage(() => import('./pages/inbox/InboxPage'), 'InboxPage');
export const PaymentsPage = lazyPage(() => import('./pages/money/PaymentsPage'), 'PaymentsPage');
export const EditOfferPage = lazyPage(
  () => import('./pages/offers/EditOfferPage'),
  'EditOfferPage',
);
export const CopyOfferPage = lazyPage(() => import('./pages/offers/NewOfferPage'), 'CopyOfferPage');
export const NewOfferPage = lazyPage(() => import('./pages/offers/NewOfferPage'), 'NewOfferPage');
export const OffersPage = lazyPage(() => import('./pages/offers/OffersPage'), 'OffersPage');
export const PeoplePage = lazyPage(() => import('./pages/people/PeoplePage'), 'PeoplePage');
export const PersonPage = lazyPage(() => import('./pages/people/PersonPage'), 'PersonPage');
export const QueuePage = lazyPage(() => import('./pages/queue/QueuePage'), 'QueuePage');
export const ReviewPage = lazyPage(() => import('./pages/review/ReviewPage'), 'ReviewPage');
export const TripPage = lazyPage(() => import('./pages/trips/TripPage'), 'TripPage');
export const TripsPage = lazyPage(() => import('./pages/trips/TripsPage'), 'TripsPage');
