import { roleOf } from '@freight/domain/vocabulary';
import { UserSearch } from 'lucide-react';
import { Link } from 'wouter';
import { Chip } from '../../components/Chip';
import { Empty } from '../../components/Empty';
import { SearchBox } from '../../components/Filters';
import { Page } from '../../components/Page';
import { Paged } from '../../components/Paged';
import { Table, TwoLines } from '../../components/Table';
import { useConsole } from '../../hooks/useConsole';
import { usePagedList } from '../../hooks/usePagedList';
import { useTexts } from '../../hooks/useTexts';
import { useViewState } from '../../hooks/useView';
import { texts } from './texts';

function Results({ search }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const list = usePagedList('/ops/users', { search });
  const claimed = (field) => (person) =>
    person[field] ? format[field](person[field]) : t('isReleased');
  const columns = [
    {
      title: t('name'),
      cell: ({ id, fullName, email, suspendedAt }) => (
        <TwoLines detail={email}>
          <Link href={`/people/${id}`}>{fullName}</Link>{' '}
          {suspendedAt && <Chip tone="error">{t('suspended')}</Chip>}
        </TwoLines>
      ),
    },
    { title: t('phone'), cell: claimed('phone') },
    { title: t('nationalId'), cell: claimed('nationalId') },
    { title: t('role'), cell: ({ roles }) => format.label('role', roleOf(roles)) },
  ];
  return (
    <Paged
      list={list}
      empty={
        <Empty icon={UserSearch} title={t('noMatch')}>
          {t('noMatchHelp')}
        </Empty>
      }
    >
      {(rows) => <Table label={t('title')} {...{ columns, rows }} />}
    </Paged>
  );
}

export function PeoplePage() {
  const t = useTexts(texts);
  // Not in the address, which would leave people's numbers in the browser's history.
  const [search, setSearch] = useViewState('search', '');
  return (
    <Page title={t('title')}>
      <SearchBox label={t('search')} value={search} onSearch={setSearch} />
      {search ? (
        <Results key={search} search={search} />
      ) : (
        <Empty icon={UserSearch} title={t('start')}>
          {t('startHelp')}
        </Empty>
      )}
    </Page>
  );
}
