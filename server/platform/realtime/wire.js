import { breachOf } from '@freight/domain/contract/check';
import { CLIENT_EVENTS, SERVER_EVENTS } from '@freight/domain/contract/index';
import { SocketFailure } from '@freight/domain/contract/shapes';
import { trimmerOf } from '@freight/domain/contract/trim';

function declared(table, event) {
  if (!table[event]) throw new TypeError(`The contract does not declare the event ${event}`);
  return table[event];
}

/** Trims what goes to a socket to what the contract declares. Given `onBreach`, checks it first. */
export function createWire(onBreach) {
  function writerOf(name, schema) {
    const trim = trimmerOf(schema);
    if (!onBreach) return trim;
    return (payload) => {
      const breach = breachOf(schema, JSON.stringify(payload));
      if (breach) onBreach(`${name}: ${breach}`);
      return trim(payload);
    };
  }

  const writers = Object.fromEntries(
    Object.entries(SERVER_EVENTS).map(([event, schema]) => [event, writerOf(event, schema)]),
  );
  return {
    event: (event, payload) => declared(writers, event)(payload),
    request(event) {
      const { input, acknowledgement } = declared(CLIENT_EVENTS, event);
      return { input, write: writerOf(`the answer to ${event}`, acknowledgement) };
    },
    failure: writerOf('a socket’s refusal', SocketFailure),
  };
}
