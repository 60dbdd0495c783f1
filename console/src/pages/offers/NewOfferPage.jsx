import { offerSchema } from '@freight/domain/schemas/offer';
import { useLocation } from 'wouter';
import { Form } from '../../components/Form';
import { Page } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { useServerForm } from '../../hooks/useServerForm';
import { OfferFields, formValuesOf } from './OfferFields';
import { routeOf } from './routeOf';

export function NewOfferPage() {
  const { session, region } = useConsole();
  const [, navigate] = useLocation();
  const schema = offerSchema({ region });
  const serverForm = useServerForm({
    schema,
    initialValues: formValuesOf(null, schema, region),
    draftName: 'offer.new',
    save: (terms, { id }) => session.send('POST', '/ops/offers', { ...terms, id }),
    onSaved: (offer) => navigate('/offers', { state: { done: `Published: ${routeOf(offer)}.` } }),
  });

  return (
    <Page title="New offer" back={{ href: '/offers', label: 'Offers' }}>
      <Form serverForm={serverForm} submitLabel="Publish" onLeave={() => navigate('/offers')}>
        <OfferFields currency={region.currency} />
      </Form>
    </Page>
  );
}
