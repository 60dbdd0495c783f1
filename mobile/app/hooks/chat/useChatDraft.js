import { useEffect, useRef, useState } from 'react';
import { noting } from '../../device/errorLog';
import { CHAT_DRAFT } from '../../services/features/chat/sending';
import { showError } from '../useAction';
import { useCommands } from '../useCore';

const EMPTY = { text: '', mediaIds: [] };

/**
 * The message being written, saved as it changes. `draft` is null until it has been read from disk.
 * A new one begins with `opening`.
 */
export function useChatDraft(serviceId, opening = '') {
  const { chat, drafts, media } = useCommands();
  const [draft, setDraft] = useState(null);
  const latest = useRef(null);
  const isSaving = useRef(false);
  const show = (value) => setDraft((latest.current = value));

  useEffect(() => {
    const read = drafts.read(CHAT_DRAFT).catch(noting('chat/draft'));
    read.then((saved) => {
      const hasContent = Boolean(saved?.text || saved?.mediaIds.length);
      const kept = hasContent ? saved : { ...EMPTY, text: opening, serviceId: null };
      show({ ...kept, serviceId: serviceId ?? kept.serviceId });
    });
  }, [drafts, serviceId, opening]);

  // One write at a time, of the latest value, so that fast typing builds no queue on a slow disk.
  async function save() {
    if (isSaving.current) return;
    isSaving.current = true;
    for (let written; written !== latest.current;) {
      written = latest.current;
      // A full disk is reported on sending; the text stays on screen meanwhile.
      await drafts.write(CHAT_DRAFT, written).catch(noting('chat/draft'));
    }
    isSaving.current = false;
  }

  function change(fields) {
    show({ ...latest.current, ...fields });
    return save();
  }

  return {
    draft,
    change,

    async addPhoto(picture) {
      const mediaId = await media.keep(picture);
      await change({ mediaIds: [...latest.current.mediaIds, mediaId] });
    },

    async removePhoto(mediaId) {
      await change({ mediaIds: latest.current.mediaIds.filter((id) => id !== mediaId) });
      // What this leaves is swept at the next start.
      await chat.discardPhoto(mediaId).catch(noting('chat/draft'));
    },

    /** Empties the field at once, so that a second tap has nothing to send. */
    async send() {
      const sent = latest.current;
      if (!sent.text && sent.mediaIds.length === 0) return;
      show({ ...sent, ...EMPTY });
      try {
        await chat.send(sent);
      } catch (error) {
        change({ text: sent.text + latest.current.text, mediaIds: sent.mediaIds });
        showError(error);
      }
    },
  };
}
