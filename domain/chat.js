import { LIMITS } from './limits.js';
import { isStorableText, readNote } from './typed.js';

/** A message's text exactly as typed, or null when it is blank. */
export const messageText = (typed) => (typed && readNote(typed) ? typed : null);

/** By code points, so that an emoji counts as one. */
export const countCharacters = (text) => [...text].length;

/** Why this cannot be sent, as a message code, or null. */
export function messageRefusal({ text, mediaId }) {
  if (!messageText(text)) return mediaId ? null : 'message_empty';
  if (countCharacters(text) > LIMITS.chatCharacters) return 'message_too_long';
  return isStorableText(text) ? null : 'text_unreadable';
}
