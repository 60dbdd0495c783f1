import { CircleCheck } from 'lucide-react';
import { Link } from 'wouter';
import { ConfirmButton } from '../../components/Confirm';
import { Empty } from '../../components/Empty';
import { PhoneLink } from '../../components/Page';
import { Paged } from '../../components/Paged';
import { Table, TwoLines } from '../../components/Table';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';
import { useAlertList } from './useAlertList';

export function Person({ person: { id, fullName, phone } }) {
  const t = useTexts(texts);
  return (
    <TwoLines detail={phone && <PhoneLink phone={phone} />}>
      <Link href={`/people/${id}`}>{fullName ?? t('noProfile')}</Link>
    </TwoLines>
  );
}

export function LimitHits() {
  const t = useTexts(texts);
  const { format } = useConsole();
  const { list, act } = useAlertList('/ops/limits');
  const columns = [
    { title: t('person'), cell: ({ person }) => <Person person={person} /> },
    { title: t('limit'), cell: ({ kind }) => t(`limits.${kind}`) },
    { title: t('refused'), alignsRight: true, cell: ({ count }) => format.number(count) },
    { title: t('lastTry'), cell: ({ lastAt }) => format.dateTime(lastAt) },
    {
      title: t('action'),
      cell: (hit) => (
        <ConfirmButton
          label={t('lift')}
          title={t('liftTitle')}
          confirmLabel={t('lift')}
          action={() => act(hit, 'lift')}
        >
          {t(`lifting.${hit.kind}`)}
        </ConfirmButton>
      ),
    },
  ];
  return (
    <>
      <h2>{t('atLimit')}</h2>
      <Paged
        list={list}
        empty={
          <Empty icon={CircleCheck} title={t('noneAtLimit')}>
            {t('noneAtLimitHelp')}
          </Empty>
        }
      >
        {(rows) => <Table label={t('atLimit')} {...{ columns, rows }} />}
      </Paged>
    </>
  );
}
