import { LIMITS } from '@freight/domain/limits';
import { MESSAGES } from '@freight/domain/messages/index';
import { useEffect, useState } from 'react';
import { useConsole } from '../../hooks/useConsole';
import { useLanguage, useTexts } from '../../hooks/useTexts';
import { Problem } from '../../language';
import { texts } from './texts';

const TIMEOUT_MS = 120_000;
const BY_LINE = { corrections: {}, skipped: [], confirmed: [] };

// A file is too large for a draft, so it outlives a visit to another page, and a reload asks first.
const unfinished = new WeakMap();
const askFirst = (event) => event.preventDefault();

async function send(session, { file, choices }, options) {
  if (file.size > LIMITS.uploadBytes) throw new Problem(MESSAGES.sheet_too_large, { status: 413 });
  const form = new FormData();
  form.append('choices', JSON.stringify(choices));
  form.append('file', file);
  return session.send('POST', '/ops/offers/import', form, { timeout: TIMEOUT_MS, ...options });
}

/**
 * One file on its way to the board. The server keeps nothing between requests, so each change of
 * `choices` sends the file again, and the last `preview` stays until the next one `isCurrent`.
 */
export function useImport() {
  const { session } = useConsole();
  const t = useTexts(texts);
  const language = useLanguage();
  const [work, setWork] = useState(() => unfinished.get(session) ?? null);
  const [answer, setAnswer] = useState({});
  const [sentShare, setSentShare] = useState(0);
  const hasTyping = Object.keys(work?.choices.corrections ?? {}).length > 0;

  useEffect(() => {
    unfinished.set(session, work);
    if (!work) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const onUploadProgress = ({ progress }) => setSentShare(progress);
    send(session, work, { params: { preview: true }, signal, onUploadProgress }).then(
      (preview) => signal.aborted || setAnswer({ work, preview }),
      (error) => signal.aborted || setAnswer(({ preview }) => ({ work, preview, error })),
    );
    return () => controller.abort();
  }, [session, work, language]);

  useEffect(() => {
    if (hasTyping) addEventListener('beforeunload', askFirst);
    return () => removeEventListener('beforeunload', askFirst);
  }, [hasTyping]);

  function start(next) {
    unfinished.set(session, next);
    setAnswer({});
    setWork(next);
  }

  const choose = (changesTo) =>
    setWork(({ file, choices }) => ({ file, choices: { ...choices, ...changesTo(choices) } }));
  const isAnswered = answer.work === work;

  return {
    ...work,
    sentShare,
    preview: answer.preview,
    error: isAnswered ? answer.error : undefined,
    isReading: Boolean(work) && !isAnswered,
    isCurrent: isAnswered && !answer.error,

    mayDiscard: () => !hasTyping || confirm(t('discardQuestion')),
    open: (file) => start({ file, choices: { matches: {}, common: {}, ...BY_LINE } }),
    close: () => start(null),
    openSheet: (sheet) => start({ ...work, choices: { ...work.choices, ...BY_LINE, sheet } }),
    readAgain: (changes) => choose(() => changes),
    set: (part, key, value) => choose((was) => ({ [part]: { ...was[part], [key]: value } })),
    correct: (line, name, text) =>
      choose(({ corrections }) => ({
        corrections: { ...corrections, [line]: { ...corrections[line], [name]: text } },
      })),
    /** Puts a line in the `skipped` or `confirmed` list, or takes it out. */
    list: (part, line, isListed) =>
      choose((was) => ({
        [part]: [...was[part].filter((each) => each !== line), ...(isListed ? [line] : [])],
      })),
    publish: () =>
      send(session, work, { onUploadProgress: ({ progress }) => setSentShare(progress) }),
  };
}
