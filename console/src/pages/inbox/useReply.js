import { useMemo, useState } from 'react';
import useSWR from 'swr';
import { v4 as uuid } from 'uuid';
import { draftOf } from '../../api/drafts';
import { useAction } from '../../hooks/useAction';
import { useConsole } from '../../hooks/useConsole';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';
import { toJpeg } from './toJpeg';

/**
 * One thread's unsent reply. It stays until the server has it, and trying again sends the same
 * id, so a reply whose answer was lost does not reach the driver twice.
 */
export function useReply({ threadId, serviceId, onSent }) {
  const t = useTexts(texts);
  const { session } = useConsole();
  const draft = useMemo(() => draftOf(session.agent, `reply.${threadId}`), [session, threadId]);
  const [reply, setReply] = useState(() => draft.read() ?? { id: uuid(), text: '' });
  // Too large for a draft, the photo waits in the session's cache while other threads are open.
  const { data: photo, mutate } = useSWR(`unsentPhoto.${threadId}`, null);

  function setText(text) {
    const edited = { id: uuid(), text };
    setReply(edited);
    draft.write(edited);
  }

  function setPhoto(next) {
    if (photo) URL.revokeObjectURL(photo.url);
    mutate(next, { revalidate: false });
    setReply((current) => ({ ...current, id: uuid() }));
  }

  const attaching = useAction(async (file) => {
    const jpeg = await toJpeg(file);
    setPhoto({ id: uuid(), jpeg, url: URL.createObjectURL(jpeg) });
  });

  const sending = useAction(async () => {
    if (photo) await session.upload(photo.id, photo.jpeg);
    await session.send('POST', `/ops/threads/${threadId}/messages`, {
      id: reply.id,
      text: reply.text.trim() || undefined,
      mediaId: photo?.id,
      serviceId,
    });
    setPhoto(null);
    setText('');
    onSent();
  });

  const isBusy = sending.isBusy || attaching.isBusy;
  return {
    text: reply.text,
    photo,
    isBusy,
    canSend: !isBusy && Boolean(reply.text.trim() || photo),
    problem: attaching.problem ?? (sending.problem && `${t('reply.notSent')} ${sending.problem}`),
    setText,
    attach: attaching.run,
    removePhoto: () => setPhoto(null),
    send() {
      attaching.forget();
      sending.run();
    },
  };
}
