/** Call as the bundle loads. The system may start the app for this task alone, with no screen. */
export function defineLocationTask({ core, device }) {
  const status = () => core.store.getState().session.status;

  device.location.onFixes(async (fixes) => {
    await core.ready;
    // Storage is shut until a restarted phone is first unlocked, and the trip may well be running.
    if (status() === 'broken') await core.restart();
    if (status() === 'signedIn') await core.commands().tracking.take(fixes);
    else if (status() === 'signedOut') await device.location.stop();
  });
}
