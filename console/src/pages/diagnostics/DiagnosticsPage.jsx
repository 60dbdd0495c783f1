import useSWR from 'swr';
import { Page } from '../../components/Page';
import { useTexts } from '../../hooks/useTexts';
import { Devices } from './Devices';
import { LogLines } from './LogLines';
import { texts } from './texts';

export function DiagnosticsPage({ userId }) {
  const t = useTexts(texts);
  const name = useSWR(userId && `/ops/threads/${userId}`).data?.userName;
  return (
    <Page
      title={name ? t('titleOf', { name }) : t('title')}
      back={userId && { href: '/diagnostics', label: t('everyone') }}
    >
      {userId && <Devices userId={userId} />}
      <LogLines userId={userId} />
    </Page>
  );
}
