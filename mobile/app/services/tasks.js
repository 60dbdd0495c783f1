/** Call as the bundle loads. The system may start the app for one of these alone, with no screen. */
export function defineTasks({ core, device }) {
  const status = () => core.store.getState().session.status;

  const task =
    ({ run, stop }) =>
    async (data) => {
      await core.ready;
      // Storage is shut until a restarted phone is first unlocked, and there may well be work in it.
      if (status() === 'broken') await core.restart();
      if (status() === 'signedIn') await run(core.commands(), data);
      else if (status() === 'signedOut') await stop();
    };

  device.location.onFixes(
    task({ run: ({ tracking }, fixes) => tracking.take(fixes), stop: device.location.stop }),
  );
  device.wakeUps.onWake(task({ run: ({ waking }) => waking.send(), stop: device.wakeUps.cancel }));
}
