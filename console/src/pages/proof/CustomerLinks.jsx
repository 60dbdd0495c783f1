import { LIMITS } from '@freight/domain/limits';
import { Check, Copy, Link } from 'lucide-react';
import { useState } from 'react';
import useSWR from 'swr';
import { v4 as uuid } from 'uuid';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/Confirm';
import { Loadable } from '../../components/Loadable';
import { Notice } from '../../components/Notice';
import { Card } from '../../components/Page';
import { useAction } from '../../hooks/useAction';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

function LinkRow({ link, isCopied, onCopied, onRevoke }) {
  const t = useTexts(texts);
  const { format } = useConsole();
  const copying = useAction(() => navigator.clipboard.writeText(link.url).then(onCopied));
  return (
    <>
      <div>
        <div className="one-line">
          <a href={link.url} target="_blank" rel="noreferrer">
            {link.url}
          </a>
        </div>
        <div className="muted small">
          {t(`links.madeBy.${link.madeBy}`, { time: format.dateTime(link.createdAt) })}
        </div>
      </div>
      {copying.problem && <Notice tone="error">{t('links.notCopied')}</Notice>}
      <div className="row">
        <Button icon={isCopied ? Check : Copy} onClick={copying.run}>
          {isCopied ? t('links.copied') : t('links.copy')}
        </Button>
        <ConfirmButton
          label={t('links.revoke')}
          title={t('links.revokeQuestion')}
          confirmLabel={t('links.revokeConfirm')}
          action={onRevoke}
        >
          {t('links.revokeHelp')}
        </ConfirmButton>
      </div>
    </>
  );
}

export function CustomerLinks({ service }) {
  const t = useTexts(texts);
  const { session } = useConsole();
  const url = `/services/${service.id}/links`;
  const query = useSWR(url);
  const [nextId, setNextId] = useState(uuid);
  const [copiedId, setCopiedId] = useState(null);
  const reload = () => query.mutate();
  const making = useAction(async () => {
    await session.send('POST', url, { id: nextId });
    setNextId(uuid());
    await reload();
  });

  return (
    <Card title={t('links.title')}>
      <p className="muted">{t('links.help', { days: LIMITS.linkDays })}</p>
      <Loadable query={query}>
        {({ items }) =>
          items.map((link) => (
            <LinkRow
              key={link.id}
              link={link}
              isCopied={copiedId === link.id}
              onCopied={() => setCopiedId(link.id)}
              onRevoke={() => session.send('DELETE', `${url}/${link.id}`).then(reload)}
            />
          ))
        }
      </Loadable>
      {making.problem && <Notice tone="error">{making.problem}</Notice>}
      <div>
        <Button icon={Link} isDecisive isBusy={making.isBusy} onClick={making.run}>
          {query.data?.items.length > 0 ? t('links.makeAnother') : t('links.make')}
        </Button>
      </div>
    </Card>
  );
}
