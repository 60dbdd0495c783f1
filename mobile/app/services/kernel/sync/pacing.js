const KEY = 'pacing';

/**
 * When things were last done, by name. Once Android has killed the app, it starts it anew for each
 * delivery of fixes, so in the background these are on disk. An app that is opened starts afresh.
 */
export async function openPacing({ device, cache, log }) {
  const isInBackground = () => !device.appState.isActive();
  const values = (isInBackground() && (await cache.read(KEY))) || {};

  return {
    get: (name) => values[name],
    async set(name, value) {
      if (values[name] === value) return;
      values[name] = value;
      if (isInBackground()) await cache.write(KEY, values).catch(log.noting('pacing/save'));
    },
  };
}
