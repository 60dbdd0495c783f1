import { describeNews, topicOf } from './describe.js';
import { followFeed } from './feed.js';

/** The local Notifier. One that a push service feeds would offer the same commands. */
function startNotifier(session) {
  const { userId, device, scope, log } = session;
  const { subscribeToTaps, ...trayCalls } = device.notifications;
  const tray = scope.guard(trayCalls);
  const listeners = new Set();
  const newsListeners = [];
  // News can arrive before the first screen is up. The latest of each key waits for a listener.
  const unheard = new Map();
  const lastShown = new Map();
  const views = new Map();
  let screenInView = {};

  const topicInView = () => (device.appState.isActive() ? topicOf(screenInView) : undefined);

  function isInView({ key, target = {}, data }) {
    const topic = topicInView();
    const isOnScreen = topic !== undefined && [key, topicOf(target)].includes(topic);
    return isOnScreen && (views.get(topic)?.(data) ?? true);
  }

  /** Shows `{key, title, body, target: {screen, params?}}`, in place of any with the same key. */
  async function show(notification) {
    if (isInView(notification)) return;
    const { key, title, body, target } = notification;
    lastShown.set(key, notification);
    const data = { userId, target };
    const isInTray = await tray
      .show({ key, title, body, data })
      .catch(log.noting('notifier/show', false));
    if (scope.isClosed()) return;
    const shown = { ...notification, isInTray };
    if (listeners.size === 0) unheard.set(key, shown);
    for (const listener of listeners) listener(shown);
  }

  /** Leaves these with the system, each to show `inMs`, in place of any others. False if it may not. */
  async function schedule(notifications) {
    await tray.cancelScheduled();
    for (const { key, title, body, target, inMs } of notifications) {
      const isTaken = await tray.showLater({ key, title, body, inMs, data: { userId, target } });
      if (!isTaken) return false;
    }
    return true;
  }

  function dismiss(key) {
    unheard.delete(key);
    lastShown.delete(key);
    return tray.dismiss(key).catch(log.noting('notifier/dismiss'));
  }

  function clearTopicInView() {
    const key = topicInView();
    if (isInView(lastShown.get(key) ?? { key })) dismiss(key);
  }
  scope.onClose(device.appState.subscribe(clearTopicInView));

  const { pollIfDue, alsoReadFor } = followFeed(session, async (items) => {
    for (const listener of newsListeners) items.forEach(listener);
    for (const notification of describeNews(items)) await show(notification);
  });

  return {
    show,
    schedule,
    scheduledKeys: tray.scheduledKeys,
    dismiss,
    pollIfDue,

    /** After a reconnect, the feed is also read when one of `topics()` has changed. */
    alsoReadFor,

    /** Hears each `{kind, data}` of the feed, whether or not it is shown. */
    onNews: (listener) => void newsListeners.push(listener),

    /** Asks for the system's permission, and says whether it is given. */
    register: () => tray.askPermission().catch(log.noting('notifier/register', false)),

    /** Hears each notification once. With `isInTray` false, showing it is up to the listener. */
    onNotification(listener) {
      listeners.add(listener);
      unheard.forEach((notification) => listener(notification));
      unheard.clear();
      return () => listeners.delete(listener);
    },

    /** Hears the target of each tapped notification, unless it was meant for another account. */
    onTap: (listener) =>
      subscribeToTaps((data) => data?.userId === userId && listener(data.target)),

    /**
     * For a screen that shows only part of its topic: a notification is held back only when
     * `shows(data)` is true. Returns a function that ends this.
     */
    narrowView(topic, shows) {
      views.set(topic, shows);
      clearTopicInView();
      return () => void views.delete(topic);
    },

    /** Takes `{screen, params?}`, as in a target. */
    setScreenInView(target) {
      screenInView = target;
      clearTopicInView();
    },
  };
}

export const notifierFeature = {
  name: 'notifier',
  start: startNotifier,
  releaseDevice: ({ notifications }) =>
    Promise.all([notifications.cancelScheduled(), notifications.dismissAll()]),
};
