import { CircleAlert, Clock } from 'lucide-react';
import { canTakeBack } from '../../api/replyQueue';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/Confirm';
import { useConsole } from '../../hooks/useConsole';
import { useLanguage, useTexts } from '../../hooks/useTexts';
import { KeptPhoto } from './KeptPhoto';
import { texts } from './texts';

function Remedies({ reply }) {
  const t = useTexts(texts);
  const { replies } = useConsole();
  const { id, text, mediaId } = reply;
  return (
    <div className="row end">
      {canTakeBack(reply) && (
        <ConfirmButton
          label={t('unsent.delete')}
          title={t('unsent.deleteQuestion')}
          confirmLabel={t('unsent.deleteConfirm')}
          action={async () => replies.discard(id)}
        >
          {t('unsent.deleteHelp')}
        </ConfirmButton>
      )}
      {canTakeBack(reply) && text && mediaId && (
        <Button onClick={() => replies.sendWithoutPhoto(id)}>{t('unsent.sendText')}</Button>
      )}
      <Button onClick={() => replies.retry(id)}>{t('unsent.retry')}</Button>
    </div>
  );
}

function UnsentReply({ reply }) {
  const t = useTexts(texts);
  const language = useLanguage();
  const { text, mediaId, problem, isRefused } = reply;
  const Icon = isRefused ? CircleAlert : Clock;
  const pending = problem ? 'waiting' : 'sending';
  const state = isRefused ? 'refused' : pending;
  return (
    <li className="unsent">
      <div className="bubble own">
        {mediaId && <KeptPhoto mediaId={mediaId} alt={t('chatPhoto')} />}
        <p className="typed">{text}</p>
        <small>
          <Icon size={12} /> {t(`unsent.states.${state}`)}
        </small>
      </div>
      {problem && (
        <>
          <p role="alert" className="problem small">
            {problem[language]}
          </p>
          <Remedies reply={reply} />
        </>
      )}
    </li>
  );
}

export function UnsentReplies({ unsent }) {
  if (unsent.length === 0) return null;
  return (
    <ol className="stack">
      {unsent.map((reply) => (
        <UnsentReply key={reply.id} reply={reply} />
      ))}
    </ol>
  );
}
