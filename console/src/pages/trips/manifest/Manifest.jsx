import { mayHaveLoad } from '@freight/domain/tripFlow';
import { Paperclip } from 'lucide-react';
import { useRef } from 'react';
import { v4 as uuid } from 'uuid';
import { Button } from '../../../components/Button';
import { ConfirmButton } from '../../../components/Confirm';
import { Notice } from '../../../components/Notice';
import { Card } from '../../../components/Page';
import { Photo } from '../../../components/Photo';
import { useAction } from '../../../hooks/useAction';
import { useConsole } from '../../../hooks/useConsole';
import { useTexts } from '../../../hooks/useTexts';
import { toJpeg } from '../../inbox/toJpeg';
import { texts } from './texts';

const byName = (a, b) => a.name.localeCompare(b.name, undefined, { numeric: true });

export function Manifest({ service, reload }) {
  const t = useTexts(texts);
  const { session } = useConsole();
  const chooser = useRef(null);
  const pages = service.manifestPages;
  const url = `/ops/services/${service.id}/manifest`;

  const attaching = useAction(async (files) => {
    const mediaIds = files.map(() => uuid());
    for (const [index, file] of files.entries()) {
      await session.upload(mediaIds[index], await toJpeg(file));
    }
    await session.send('POST', url, { mediaIds }).finally(reload);
  });

  function handleChoice({ target }) {
    attaching.run([...target.files].sort(byName));
    target.value = '';
  }

  if (pages.length === 0 && !mayHaveLoad(service)) return null;
  return (
    <Card title={t('title')}>
      {pages.length === 0 ? (
        <p className="muted">{t('help')}</p>
      ) : (
        <div className="photos">
          {pages.map(({ mediaId }, index) => (
            <Photo key={mediaId} mediaId={mediaId} title={t('page', { number: index + 1 })}>
              <div className="spread">
                <strong>{t('page', { number: index + 1 })}</strong>
                <ConfirmButton
                  label={t('remove')}
                  title={t('removeQuestion', { number: index + 1 })}
                  confirmLabel={t('removeConfirm')}
                  action={() => session.send('DELETE', `${url}/${mediaId}`).then(reload)}
                >
                  {t('removeHelp')}
                </ConfirmButton>
              </div>
            </Photo>
          ))}
        </div>
      )}
      {attaching.problem && <Notice tone="error">{attaching.problem}</Notice>}
      <input
        ref={chooser}
        type="file"
        accept="image/*"
        aria-label={t('files')}
        multiple
        hidden
        onChange={handleChoice}
      />
      <div>
        <Button icon={Paperclip} isBusy={attaching.isBusy} onClick={() => chooser.current.click()}>
          {t('attach')}
        </Button>
      </div>
    </Card>
  );
}
