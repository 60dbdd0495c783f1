import { newOfferSchema } from '@freight/domain/schemas/offer';
import { useLocation } from 'wouter';
import { Form, TextField } from '../../components/Form';
import { Loadable } from '../../components/Loadable';
import { Page } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { useServerForm } from '../../hooks/useServerForm';
import { useTexts } from '../../hooks/useTexts';
import { useWayBack } from '../../hooks/useView';
import { OfferFields, formValuesOf } from './OfferFields';
import { loadName } from './routeOf';
import { texts } from './texts';
import { useOffer } from './useOffer';

/** A manifest is one truck's, and times that have passed are of no use. */
function reusableIn(offer) {
  const hasPassed = Date.parse(offer.pickupTo) < Date.now();
  const times = hasPassed && { pickupFrom: null, pickupTo: null, deliveryBy: null };
  return { ...offer, ...times, manifestNumber: null };
}

/** An empty form, or one filled in from the `original` offer. */
export function NewOfferPage({ original }) {
  const t = useTexts(texts);
  const { session, region, format } = useConsole();
  const [, navigate] = useLocation();
  const wayBack = useWayBack('/offers');
  const serverForm = useServerForm({
    schema: newOfferSchema({ region }),
    initialValues: { ...formValuesOf(original, region), trucks: '1' },
    draftName: original ? `offer.copy.${original.id}` : 'offer.new',
    save: (terms, { id }) => session.send('POST', '/ops/offers', { ...terms, id }),
    onSaved({ copies = [], ...offer }) {
      const done = t('published', { route: loadName(offer, format), count: copies.length + 1 });
      navigate('/offers', { state: { done } });
    },
  });

  return (
    <Page title={t('newOffer')} back={{ href: '/offers', label: t('title') }}>
      <Form serverForm={serverForm} submitLabel={t('publish')} onLeave={() => navigate(wayBack)}>
        {original && <p className="muted">{t('copyOf', { route: loadName(original, format) })}</p>}
        <OfferFields>
          <TextField name="trucks" label={t('trucks')} hint={t('trucksHelp')} inputMode="numeric" />
        </OfferFields>
      </Form>
    </Page>
  );
}

export function CopyOfferPage({ id }) {
  return (
    <Loadable query={useOffer(id)}>
      {(offer) => <NewOfferPage original={reusableIn(offer)} />}
    </Loadable>
  );
}
