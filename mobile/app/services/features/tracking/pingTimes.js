/**
 * The part of a batch that holds saved pings, with their true times. A ping with a null stamp is on
 * GPS time. To spare data, `isTimed` stands for every `at` that equals its `recordedAt`.
 */
export async function timedPings(clock, saved) {
  const pings = [];
  for (const { stamp, ...ping } of saved) {
    const { recordedAt } = ping;
    const time = stamp === null ? { at: recordedAt } : await clock.settle(recordedAt, stamp);
    pings.push({ ...ping, ...time });
  }
  if (!pings.every((ping) => ping.at)) return { pings };
  const briefly = (ping) => (ping.at === ping.recordedAt ? { ...ping, at: undefined } : ping);
  return { pings: pings.map(briefly), isTimed: true };
}
