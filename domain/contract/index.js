import { EVENTS } from './names/events.js';
import { Notification } from './notifications.js';
import { gather } from './subjects.js';

/** What the server emits: each event's payload. */
export const SERVER_EVENTS = { ...gather('events'), [EVENTS.notificationNew]: Notification };

/** What a client emits: each event's `{input, acknowledgement?}`. */
export const CLIENT_EVENTS = gather('requests');

/** What a phone queues: each type of entry's payload. */
export const OUTBOX_PAYLOADS = gather('entries');
