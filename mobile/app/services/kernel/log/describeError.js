import { LIMITS } from '@freight/domain/limits';

// An error's message can quote anything that the code was handling: a token, a chat message, a
// position. So only the words that engines, SQLite and the systems use are kept.
const KNOWN_WORDS = new Set(
  `a access activity allowed already an argument array assign at authorized available background be
  been bigint binding busy call called camera cannot circular closed column component constraint
  constructor convert converting could create database datatype decode decrypt defined denied depth
  destructure directory disabled disk does doesn't element end error exceeded exception exist exists
  expected failed fetch fewer file find for foreground found from full function handle has hooks i/o
  image in input interaction invalid is it iterable iterator json left length load loading location
  locked malformed maximum memory method mismatch missing module more must network no not null number
  object of on open or out parse permission properties property quota range react read reading
  readonly rejected released render rendered request service services set setting size space stack
  start storage string structure such supported syntax table task the time timeout to token type
  unable unavailable undefined unexpected unique unknown update url valid value variable was write`.split(
    /\s+/,
  ),
);
// And a name from the code, where an engine puts one.
const NAME = /^[a-z_$.]{1,40}$/i;
const BEFORE_NAME = /(property|\(reading|\(setting|variable:|table:|column:|constraint failed:)$/i;
const AFTER_NAME = /^is not (a function|defined|iterable)/;
const CODE = /^[a-z_]{1,60}$/i;
// `at name (place:1:2)` in Hermes and V8, `name@place:1:2` in other browsers.
const FRAME =
  /^\s*(?:at (?:async |new )?(?:([\w$.<>]+) .*?\(|.*?\()?|([\w$.<>]*)@)(.*:\d+:\d+)\)?$/;

const WORDS_READ = 40;
const FRAMES_KEPT = 8;

function scrubbed(message) {
  const words = message.split(/\s+/, WORDS_READ);
  const kept = words.map((word, index) => {
    const bare = word.replace(/^['"(]+|['"),.:]{1,3}$/g, '');
    const isNamed =
      BEFORE_NAME.test(words.slice(0, index).join(' ')) ||
      AFTER_NAME.test(words.slice(index + 1).join(' '));
    return KNOWN_WORDS.has(bare.toLowerCase()) || (isNamed && NAME.test(bare)) ? word : '…';
  });
  return kept.join(' ').replace(/…( …)+/g, '…');
}

function framesOf(stack) {
  const frames = stack.split('\n').map((line) => FRAME.exec(line));
  return frames
    .filter(Boolean)
    .slice(0, FRAMES_KEPT)
    .map(([, name, otherName, place]) => {
      const file = place.replace(/\?[^:]*/, '').replace(/.*[/ ]/, '');
      return `${name || otherName || 'anonymous'}@${file}`;
    });
}

/** `{summary, stack}` of anything that was thrown, with nothing of the user's in it. */
export function describeError(error) {
  const message = typeof error === 'string' ? error : String(error?.message ?? '');
  const title = [error?.name, error?.code].filter((part) => part && CODE.test(part)).join(' ');
  const summary = [title, message && scrubbed(message)].filter(Boolean).join(': ');
  const stack = framesOf(String(error?.stack ?? '').replace(message, '')).join('\n');
  return {
    summary: summary.slice(0, LIMITS.logSummary),
    stack: stack.slice(0, LIMITS.logStack),
  };
}
