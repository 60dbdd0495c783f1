import { useState } from 'react';
import { Link } from 'wouter';
import { Button } from '../../components/Button';
import { Chip, StatusChip } from '../../components/Chip';
import { Dialog } from '../../components/Dialog';
import { Paged } from '../../components/Paged';
import { Table, TwoLines } from '../../components/Table';
import { useConsole } from '../../hooks/useConsole';
import { usePagedList } from '../../hooks/usePagedList';
import { useTexts } from '../../hooks/useTexts';
import { Documents, RejectDialog } from '../review/Submission';
import { texts } from './texts';

const PAGE_ROWS = 20;

/** A person's vehicles or trailers, where an approval can be withdrawn. */
export function Fleet({ userId, kind }) {
  const t = useTexts(texts);
  const { session, format } = useConsole();
  const list = usePagedList(`/ops/users/${userId}/${kind}s`, {}, { pageRows: PAGE_ROWS });
  const [opened, setOpened] = useState(null);
  const [withdrawn, setWithdrawn] = useState(null);
  const nameOf = (id, name) =>
    id && id !== userId ? <Link href={`/people/${id}`}>{name}</Link> : name;
  const withdraw = (verdict) =>
    session
      .send('POST', `/ops/${kind}s/${withdrawn.id}/review`, verdict)
      .finally(() => list.mutate());

  const columns = [
    {
      title: t('plate'),
      cell: (record) => (
        <TwoLines
          detail={
            record.trailerType ?? `${format.label('bodyType', record.bodyType)} · ${record.brand}`
          }
        >
          <button type="button" className="opener" onClick={() => setOpened(record)}>
            {record.plate}
          </button>
        </TwoLines>
      ),
    },
    {
      title: format.label('role', 'owner'),
      cell: (record) => nameOf(record.ownerId, record.ownerName),
    },
    kind === 'vehicle' && {
      title: format.label('role', 'driver'),
      cell: ({ driverId, driverName, invitedName }) => (
        <TwoLines detail={invitedName && t('invited')}>
          {nameOf(driverId, driverName ?? invitedName ?? t('noDriver'))}
        </TwoLines>
      ),
    },
    {
      title: t('status'),
      cell: ({ status, rejectReason, busy }) => (
        <TwoLines detail={rejectReason}>
          <StatusChip status={status} /> {busy && <Chip tone="neutral">{t('onService')}</Chip>}
        </TwoLines>
      ),
    },
    {
      title: t('actions'),
      alignsRight: true,
      cell: (record) =>
        record.status === 'approved' && (
          <Button kind="danger" onClick={() => setWithdrawn(record)}>
            {t('withdraw')}
          </Button>
        ),
    },
  ].filter(Boolean);

  const close = () => setWithdrawn(null);
  return (
    <>
      <Paged list={list} empty={<p className="muted">{t('nothing')}</p>}>
        {(rows) => <Table label={t(`tabs.${kind}`)} {...{ columns, rows }} />}
      </Paged>
      {opened && (
        <Dialog title={opened.plate} onClose={() => setOpened(null)}>
          <Documents item={opened} />
        </Dialog>
      )}
      {withdrawn && (
        <RejectDialog item={withdrawn} send={withdraw} onRejected={close} onClose={close}>
          <p>{t('withdrawHelp')}</p>
        </RejectDialog>
      )}
    </>
  );
}
