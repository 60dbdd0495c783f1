import { Paperclip, SendHorizontal, X } from 'lucide-react';
import { useRef } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useTexts } from '../../hooks/useTexts';
import { KeptPhoto } from './KeptPhoto';
import { texts } from './texts';
import { useReply } from './useReply';

export function ReplyBox(props) {
  const t = useTexts(texts);
  const reply = useReply(props);
  const chooser = useRef(null);

  function submit(event) {
    event.preventDefault();
    if (reply.canSend) reply.send();
  }

  function handleKey(event) {
    if (event.key === 'Enter' && !event.shiftKey && !event.nativeEvent.isComposing) submit(event);
  }

  // Cells copied from a spreadsheet come as text and as a picture; the text is what was meant.
  function handlePaste({ clipboardData: { files, types } }) {
    if (files[0] && !types.includes('text/plain') && !reply.isBusy) reply.attach(files[0]);
  }

  function handleChoice({ target }) {
    if (target.files[0]) reply.attach(target.files[0]);
    target.value = '';
  }

  return (
    <form className="reply stack" onSubmit={submit}>
      {reply.problem && <Notice tone="error">{reply.problem}</Notice>}
      {reply.mediaId && (
        <div className="row">
          <KeptPhoto mediaId={reply.mediaId} alt={t('reply.photo')} />
          <Button
            icon={X}
            aria-label={t('reply.removePhoto')}
            disabled={reply.isBusy}
            onClick={reply.removePhoto}
          />
        </div>
      )}
      <div className="reply-line">
        <input ref={chooser} type="file" accept="image/*" hidden onChange={handleChoice} />
        <Button
          icon={Paperclip}
          aria-label={t('reply.attach')}
          disabled={reply.isBusy}
          onClick={() => chooser.current.click()}
        />
        <textarea
          aria-label={t('reply.label')}
          placeholder={t('reply.placeholder')}
          rows={1}
          value={reply.text}
          onChange={({ target }) => reply.setText(target.value)}
          onKeyDown={handleKey}
          onPaste={handlePaste}
        />
        <Button
          type="submit"
          kind="main"
          icon={SendHorizontal}
          aria-label={t('reply.send')}
          disabled={!reply.canSend}
        />
      </div>
    </form>
  );
}
