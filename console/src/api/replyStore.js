import { clear, createStore, del, get, set } from 'idb-keyval';
import { Problem } from '../language';
import { texts } from './texts';

const prefixOf = (agent) => `console.reply.${agent.id}.`;
const keysOf = (agent) =>
  Object.keys(localStorage).filter((key) => key.startsWith(prefixOf(agent)));
const photosOf = (agent) => createStore(`console.photos.${agent.id}`, 'photos');

function failToKeep() {
  throw new Problem(texts.notKept);
}

// A photo that is left behind goes at the next sign-out.
const leaveBehind = () => {};

/**
 * An agent's unsent replies, shared by their tabs. A reply is in localStorage, so it is stored
 * before its box is emptied. Its photo, too large for that, is in IndexedDB once it is attached.
 */
export function openReplyStore(agent) {
  const photos = photosOf(agent);
  const keyOf = (id) => prefixOf(agent) + id;
  const read = (key) => JSON.parse(localStorage.getItem(key));
  return {
    all: () =>
      keysOf(agent)
        .map(read)
        .filter(Boolean)
        .sort((a, b) => a.order - b.order),
    find: (id) => read(keyOf(id)),
    save(reply) {
      try {
        localStorage.setItem(keyOf(reply.id), JSON.stringify(reply));
      } catch {
        failToKeep();
      }
    },
    remove: (id) => localStorage.removeItem(keyOf(id)),
    photos: {
      keep: (id, jpeg) => set(id, jpeg, photos).catch(failToKeep),
      async read(id) {
        const jpeg = await get(id, photos).catch(() => null);
        if (!jpeg) throw new Problem(texts.photoLost, { isFinal: true });
        return jpeg;
      },
      remove: (id) => id && del(id, photos).catch(leaveBehind),
    },
  };
}

export function clearReplies(agent) {
  for (const key of keysOf(agent)) localStorage.removeItem(key);
  clear(photosOf(agent)).catch(leaveBehind);
}
