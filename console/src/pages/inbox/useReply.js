import { messageRefusal, messageText } from '@freight/domain/chat';
import { MESSAGES } from '@freight/domain/messages/index';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { draftOf } from '../../api/drafts';
import { useAction } from '../../hooks/useAction';
import { useConsole } from '../../hooks/useConsole';
import { Problem } from '../../language';
import { toJpeg } from './toJpeg';

const BLANK = { text: '', mediaId: null };

/** The reply being written in one thread. Sending hands it to the queue, and frees the box at once. */
export function useReply({ thread, serviceId, seenSeq, onQueued }) {
  const { session, replies } = useConsole();
  const draft = draftOf(session.agent, `reply.${thread.id}`);
  const [{ text, mediaId }, setReply] = useState(() => ({ ...BLANK, ...draft.read() }));

  function change(changes) {
    setReply((current) => ({ ...current, ...changes }));
    draft.write({ ...draft.read(), ...changes });
  }

  // The photo that it replaces stays stored, since a duplicate of this tab may be about to send it.
  const setPhoto = (id) => change({ mediaId: id });

  const attaching = useAction(async (file) => {
    const id = uuid();
    await replies.photos.keep(id, await toJpeg(file));
    setPhoto(id);
  });

  const queueing = useAction(() => {
    const content = { text: messageText(text.trim()), mediaId };
    const refusal = messageRefusal(content);
    if (refusal) throw new Problem(MESSAGES[refusal]);
    replies.add({ ...content, threadId: thread.id, userName: thread.userName, serviceId, seenSeq });
    change(BLANK);
    onQueued();
  });

  return {
    text,
    mediaId,
    isBusy: attaching.isBusy,
    canSend: !attaching.isBusy && Boolean(messageText(text) || mediaId),
    problem: attaching.problem ?? queueing.problem,
    setText: (typed) => change({ text: typed }),
    attach: attaching.run,
    removePhoto: () => setPhoto(null),
    send() {
      attaching.forget();
      queueing.run();
    },
  };
}
