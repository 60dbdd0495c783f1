import { offerSchema } from '@freight/domain/schemas/offer';
import { useId } from 'react';
import useSWRImmutable from 'swr/immutable';
import { Link, useLocation } from 'wouter';
import { StatusChip } from '../../components/Chip';
import { ConfirmButton } from '../../components/Confirm';
import { Form } from '../../components/Form';
import { Loadable } from '../../components/Loadable';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useConsole } from '../../hooks/useConsole';
import { useServerForm } from '../../hooks/useServerForm';
import { OfferFields, formValuesOf } from './OfferFields';
import { routeOf } from './routeOf';

function OfferEditor({ offer, reload }) {
  const { session, region } = useConsole();
  const [, navigate] = useLocation();
  const schema = offerSchema({ region });
  const back = offer.serviceId
    ? { href: `/trips/${offer.serviceId}`, label: 'Service' }
    : { href: '/offers', label: 'Offers' };

  // After a refusal the page shows the offer as it is now, and a second try names that version.
  const patch = (fields) =>
    session
      .send('PATCH', `/ops/offers/${offer.id}`, { ...fields, version: offer.version })
      .finally(reload);

  const serverForm = useServerForm({
    schema,
    initialValues: formValuesOf(offer, schema, region),
    draftName: `offer.${offer.id}`,
    save: (terms, { changed }) => patch(changed),
    onSaved: (saved) => navigate(back.href, { state: { done: `Saved: ${routeOf(saved)}.` } }),
  });

  async function withdraw() {
    await patch({ status: 'withdrawn' });
    serverForm.discard();
    navigate('/offers', { state: { done: `Withdrawn: ${routeOf(offer)}.` } });
  }

  return (
    <Page
      title={routeOf(offer)}
      badge={<StatusChip status={offer.isExpired ? 'expired' : offer.status} />}
      back={back}
      actions={
        offer.status === 'open' && (
          <ConfirmButton
            label="Withdraw"
            title="Withdraw this offer?"
            confirmLabel="Withdraw offer"
            action={withdraw}
          >
            Drivers will no longer see it. This cannot be undone.
          </ConfirmButton>
        )
      }
    >
      {offer.isExpired && (
        <Notice tone="warning">
          The pickup window has passed, so drivers do not see this offer. New times bring it back.
        </Notice>
      )}
      {!offer.isEditable && <Notice tone="neutral">This offer can no longer be changed.</Notice>}
      {offer.isEditable && offer.serviceId && (
        <Notice tone="warning">
          A driver has taken this offer. Saving changes the terms of{' '}
          <Link href={back.href}>their service</Link>, and tells them what changed.
        </Notice>
      )}
      <Form
        serverForm={serverForm}
        submitLabel="Save changes"
        isReadOnly={!offer.isEditable}
        onLeave={() => navigate(back.href)}
      >
        <OfferFields currency={offer.currency} />
      </Form>
    </Page>
  );
}

export function EditOfferPage({ id }) {
  const { session } = useConsole();
  // A key for this visit alone: the form must not start from a cached copy, and the version that a
  // save names must not move on by itself.
  const query = useSWRImmutable(`visit${useId()}`, () => session.get(`/ops/offers/${id}`));
  return (
    <Loadable query={query}>
      {(offer) => <OfferEditor offer={offer} reload={() => void query.mutate()} />}
    </Loadable>
  );
}
