/**
 * A phone's three clocks: the one that its user can set, its uptime, and GPS time, which is the
 * world's. It tells `world.trueTimes` when each time that it showed really was.
 */
export function fitClock(world, hardware) {
  const { now } = world.backend;
  let skewMs = 0;
  let awakeSince = now() - 60_000;

  hardware.uptime = () => now() - awakeSince;
  hardware.now = () => {
    const trueTime = now();
    world.trueTimes.set(trueTime + skewMs, trueTime);
    return trueTime + skewMs;
  };

  return {
    skew: (ms) => void (skewMs = ms),
    sleep(ms) {
      world.backend.passTime(ms);
      awakeSince += ms;
    },
    reboot(offMs) {
      world.backend.passTime(offMs);
      awakeSince = now();
    },
  };
}
