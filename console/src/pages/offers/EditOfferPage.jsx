import { pick } from '@freight/domain/edits/merge';
import { editableInOffer, OFFER_MERGING } from '@freight/domain/edits/offer';
import { offerSchema } from '@freight/domain/schemas/offer';
import { describeDifferences } from '@freight/domain/terms/describe';
import { Copy } from 'lucide-react';
import { Link, useLocation } from 'wouter';
import { StatusChip } from '../../components/Chip';
import { ConfirmButton } from '../../components/Confirm';
import { Form } from '../../components/Form';
import { Loadable } from '../../components/Loadable';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { useServerForm } from '../../hooks/useServerForm';
import { useTexts } from '../../hooks/useTexts';
import { useWayBack } from '../../hooks/useView';
import { OfferClash } from './OfferClash';
import { OfferFields, formValuesOf } from './OfferFields';
import { withWholePlaces } from './RouteFields';
import { loadName } from './routeOf';
import { texts } from './texts';
import { useOffer } from './useOffer';

function OfferEditor({ offer, reload }) {
  const t = useTexts(texts);
  const { session, region, format } = useConsole();
  const [, navigate] = useLocation();
  const back = offer.serviceId
    ? { href: `/trips/${offer.serviceId}`, label: t('service') }
    : { href: '/offers', label: t('title') };

  const wayBack = useWayBack(back.href);
  const patch = (fields) => session.send('PATCH', `/ops/offers/${offer.id}`, fields);

  async function save(terms, { changed, seen }) {
    const edits = withWholePlaces(changed, terms);
    const saved = await patch({ ...edits, seen });
    const merged = editableInOffer(saved);
    const expected = { ...seen, ...pick(merged, Object.keys(edits)) };
    const changes = describeDifferences(expected, merged, format).join('; ');
    const news = [
      t('saved', { route: loadName(saved, format) }),
      changes && t('meanwhile.merged', { changes }),
    ];
    return news.filter(Boolean).join(' ');
  }

  const serverForm = useServerForm({
    schema: offerSchema({ region }),
    edits: {
      ...OFFER_MERGING,
      record: editableInOffer(offer),
      valuesOf: (terms) => ({ ...formValuesOf(terms, region), serviceId: terms.serviceId }),
      reload,
    },
    draftName: `offer.${offer.id}`,
    save,
    onSaved: (done) => navigate(wayBack, { state: { done } }),
  });

  async function withdraw() {
    // After a refusal the page shows the offer as it is now, and a second try names that version.
    await patch({ status: 'withdrawn', version: offer.version }).finally(reload);
    serverForm.discard();
    navigate(wayBack, { state: { done: t('withdrawn', { route: loadName(offer, format) }) } });
  }

  return (
    <Page
      title={loadName(offer, format)}
      badge={<StatusChip status={offer.isExpired ? 'expired' : offer.status} />}
      back={back}
      actions={
        <>
          <Link href={`/offers/${offer.id}/copy`} className="button">
            <Copy size={18} />
            {t('duplicate')}
          </Link>
          {offer.status === 'open' && (
            <ConfirmButton
              label={t('withdraw')}
              title={t('withdrawQuestion')}
              confirmLabel={t('withdrawConfirm')}
              action={withdraw}
            >
              {t('withdrawHelp')}
            </ConfirmButton>
          )}
        </>
      }
    >
      {offer.isExpired && <Notice tone="warning">{t('expired')}</Notice>}
      {offer.unsettledServiceId && (
        <Notice
          tone="warning"
          action={<Link href={`/trips/${offer.unsettledServiceId}`}>{t('settle')}</Link>}
        >
          {t('unsettled')}
        </Notice>
      )}
      {!offer.isEditable && !offer.unsettledServiceId && (
        <Notice tone="neutral">{t('locked')}</Notice>
      )}
      {offer.isEditable && offer.serviceId && (
        <Notice tone="warning">
          {t('taken')} <Link href={back.href}>{t('openService')}</Link>
        </Notice>
      )}
      <Form
        serverForm={serverForm}
        submitLabel={t('save')}
        isReadOnly={!offer.isEditable}
        onLeave={() => navigate(wayBack)}
      >
        <OfferFields />
        {offer.isEditable && <OfferClash serverForm={serverForm} />}
      </Form>
    </Page>
  );
}

export function EditOfferPage({ id }) {
  const query = useOffer(id);
  return (
    <Loadable query={query}>
      {(offer) => <OfferEditor offer={offer} reload={() => query.mutate()} />}
    </Loadable>
  );
}
