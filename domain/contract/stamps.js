import { EVENTS } from './names/events.js';
import { TOPICS } from './names/topics.js';
import { Nothing, number, shape, text } from './shapes.js';

/** A topic's stamp differs whenever something under it does. */
const Stamps = shape({
  ...Object.fromEntries(Object.values(TOPICS).map((topic) => [topic, text])),
  now: number.describe('The server’s time, in milliseconds'),
});

export const requests = {
  [EVENTS.stamps]: { input: Nothing, acknowledgement: Stamps },
};
