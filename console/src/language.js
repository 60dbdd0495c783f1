import { LANGUAGES } from '@freight/domain/text/translate';

const STORAGE_KEY = 'console.language';
const listeners = new Set();
let language;

/** The agent's choice, or else the first of the browser's languages that the console speaks. */
function settle() {
  const wanted = navigator.languages.map((tag) => tag.split('-')[0]);
  language = [localStorage.getItem(STORAGE_KEY), ...wanted, 'en'].find((code) =>
    LANGUAGES.includes(code),
  );
  document.documentElement.lang = language;
  for (const listener of listeners) listener();
}

/** Called once, at start. From then on every tab follows a choice made in another. */
export function resumeLanguage() {
  addEventListener('storage', ({ key }) => key === STORAGE_KEY && settle());
  settle();
}

export const getLanguage = () => language;

export function chooseLanguage(chosen) {
  localStorage.setItem(STORAGE_KEY, chosen);
  settle();
}

export function subscribeToLanguage(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** A failure fit to show. `text` is `{en, es}`, so one that is on screen follows the switch. */
export class Problem extends Error {
  constructor(text, details) {
    super();
    Object.assign(this, { text }, details);
  }

  get message() {
    return this.text[language];
  }
}
