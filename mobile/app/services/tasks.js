/** Call as the bundle loads. The system may start the app for one of these alone, with no screen. */
export function defineTasks({ core, device }) {
  const status = () => core.store.getState().session.status;
  let firstFixes = null;

  const task =
    ({ logStart, run, stop }) =>
    async (data) => {
      await core.ready;
      // Storage is shut until a restarted phone is first unlocked, and there may well be work in it.
      if (status() === 'broken') await core.restart();
      if (status() === 'signedOut') return stop();
      await logStart();
      if (status() === 'signedIn') await run(core.commands(), data);
    };

  device.location.onFixes(
    task({
      // Once for each run of the app, so the count tells how often the system ended it.
      logStart: () => (firstFixes ??= core.log.started('task/location')),
      run: ({ tracking }, fixes) => tracking.take(fixes),
      stop: device.location.stop,
    }),
  );
  device.wakeUps.onWake(
    task({
      logStart: () => core.log.started('task/wakeUp'),
      run: ({ waking }) => waking.send(),
      stop: device.wakeUps.cancel,
    }),
  );
}
