import assert from 'node:assert/strict';
import { breachOf } from '@freight/domain/contract/check';
import { OUTBOX_PAYLOADS } from '@freight/domain/contract/index';

/** Collects breaches of the contract. An error thrown on the spot could be caught and retried. */
export function collectBreaches() {
  const breaches = new Set();
  return {
    report(breach) {
      if (!breaches.has(breach)) console.error(`The contract was broken by ${breach}`);
      breaches.add(breach);
      process.exitCode = 1;
    },
    assertNone: () =>
      assert.ok(breaches.size === 0, ['The contract was broken by', ...breaches].join('\n')),
  };
}

/** Reports each entry in a core's outbox whose payload is not as the contract declares it. */
export function checkOutbox(store, report) {
  const checked = new WeakSet();
  store.subscribe(() => {
    for (const entry of store.getState().outbox) {
      if (checked.has(entry)) continue;
      checked.add(entry);
      const schema = OUTBOX_PAYLOADS[entry.type];
      const breach = schema
        ? breachOf(schema, JSON.stringify(entry.payload))
        : 'it is not declared';
      if (breach) report(`${entry.type}: ${breach}`);
    }
  });
}
