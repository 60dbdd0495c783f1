import { offerSchema } from '@freight/domain/schemas/offer';
import { useLocation } from 'wouter';
import { Form } from '../../components/Form';
import { Page } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { useServerForm } from '../../hooks/useServerForm';
import { useTexts } from '../../hooks/useTexts';
import { useWayBack } from '../../hooks/useView';
import { OfferFields, formValuesOf } from './OfferFields';
import { loadName } from './routeOf';
import { texts } from './texts';

export function NewOfferPage() {
  const t = useTexts(texts);
  const { session, region, format } = useConsole();
  const [, navigate] = useLocation();
  const wayBack = useWayBack('/offers');
  const serverForm = useServerForm({
    schema: offerSchema({ region }),
    initialValues: formValuesOf(null, region),
    draftName: 'offer.new',
    save: (terms, { id }) => session.send('POST', '/ops/offers', { ...terms, id }),
    onSaved: (offer) =>
      navigate('/offers', { state: { done: t('published', { route: loadName(offer, format) }) } }),
  });

  return (
    <Page title={t('newOffer')} back={{ href: '/offers', label: t('title') }}>
      <Form serverForm={serverForm} submitLabel={t('publish')} onLeave={() => navigate(wayBack)}>
        <OfferFields />
      </Form>
    </Page>
  );
}
