export function onUncaught(logError) {
  // A browser also reports things that were never thrown, such as a resize that it put off.
  window.addEventListener('error', ({ error }) => error && logError('uncaught', error));
  window.addEventListener('unhandledrejection', ({ reason }) => logError('promise', reason));
}
