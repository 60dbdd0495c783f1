import { ConfirmButton } from '../../components/Confirm';
import { Paged } from '../../components/Paged';
import { Table, TwoLines } from '../../components/Table';
import { useConsole } from '../../hooks/useConsole';
import { usePagedList } from '../../hooks/usePagedList';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

const PAGE_ROWS = 5;

/** A person's sign-ins, each with its phone and its version of the app. */
export function Devices({ userId }) {
  const t = useTexts(texts);
  const { session, format } = useConsole();
  const list = usePagedList(`/ops/users/${userId}/devices`, {}, { pageRows: PAGE_ROWS });
  const columns = [
    {
      title: t('phone'),
      cell: ({ model, system }) => <TwoLines detail={system}>{model ?? t('unknown')}</TwoLines>,
    },
    { title: t('version'), cell: ({ appVersion }) => appVersion ?? t('unknown') },
    { title: t('signedIn'), cell: ({ createdAt }) => format.dateTime(createdAt) },
    {
      title: t('lastUsed'),
      cell: ({ lastUsedAt, revokedAt }) => (
        <TwoLines detail={revokedAt && t('signedOut', { time: format.dateTime(revokedAt) })}>
          {format.dateTime(lastUsedAt)}
        </TwoLines>
      ),
    },
    {
      title: t('actions'),
      alignsRight: true,
      cell: ({ id, revokedAt }) =>
        !revokedAt && (
          <ConfirmButton
            label={t('signOut')}
            title={t('signOutQuestion')}
            confirmLabel={t('signOutConfirm')}
            action={() =>
              session
                .send('POST', `/ops/users/${userId}/devices/${id}/sign-out`)
                .then(() => list.mutate())
            }
          >
            {t('signOutHelp')}
          </ConfirmButton>
        ),
    },
  ];
  return (
    <Paged list={list}>{(rows) => <Table label={t('phones')} {...{ columns, rows }} />}</Paged>
  );
}
