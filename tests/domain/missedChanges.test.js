import assert from 'node:assert/strict';
import { test } from 'node:test';

import { changesMissedBy } from '@freight/domain/terms/changes';

test('a change that the delivering phone lacked applies only if it was acknowledged before the tap', () => {
  const at = (time) => `2031-03-10T${time}:00.000Z`;
  const delivery = { at: at('12:00'), isDoubtful: false, lastChangeId: null };
  function missed(acknowledgedAt) {
    const change = { id: 'cut', occurredAt: at('10:00'), awaitsDriver: false, acknowledgedAt };
    return changesMissedBy({ changes: [change], events: [] }, delivery).map(({ id }) => id);
  }

  assert.deepEqual(missed(at('11:00')), []);
  assert.deepEqual(missed(at('12:01')), ['cut']);
});
