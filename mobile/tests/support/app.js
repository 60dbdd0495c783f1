import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { checkOutbox, collectBreaches } from '../../../tests/support/contract';
import { startLink } from '../../../tests/support/link';
import App from '../../App';
import { dismissToast } from '../../app/components/feedback/Toast';
import { setLanguage } from '../../app/content';
import { device } from '../../app/device';
import { createCore } from '../../app/services/core';
import { defineTasks } from '../../app/services/tasks';
import { hardware, resetHardware } from './hardware';

const QUICK_RETRIES = { firstRetry: 20, longestRetry: 200, lastSendBeforeSignOut: 500 };

let running = null;
const breaches = collectBreaches();

afterAll(breaches.assertNone);

afterEach(async () => {
  await running?.core.stop();
  running?.link.stop();
  running = null;
  dismissToast();
  resetHardware();
  await AsyncStorage.clear();
});

/** Renders the whole app on its real core, signed in as `test:<as>` if that is given. */
export async function launchApp(server, { as, language = 'en', intercept } = {}) {
  const link = await startLink(server.url);
  if (intercept) link.intercept = intercept;
  const config = { apiUrl: link.url, version: '1.0.0', timing: QUICK_RETRIES };
  AppState.currentState = 'active';
  setLanguage(language);

  const app = {
    link,
    core: null,
    setOffline: (isOffline) =>
      act(async () => {
        link.setOffline(isOffline);
        hardware.events.emit('network', { isConnected: !isOffline });
      }),
    setActive: (isActive) =>
      act(async () => {
        AppState.currentState = isActive ? 'active' : 'background';
        hardware.events.emit('appState', AppState.currentState);
      }),
    /** Only what the hardware holds survives. */
    async restart() {
      screen.unmount();
      await app.core.stop();
      await start();
    },
  };

  async function start(name) {
    app.core = createCore({ device: { ...device, language }, config });
    checkOutbox(app.core.store, breaches.report);
    defineTasks({ core: app.core, device });
    await app.core.ready;
    if (name) await app.core.signIn(`test:${name}`);
    render(<App core={app.core} />);
  }

  running = app;
  await start(as);
  return app;
}

/** Presses what `find` gives, once it is there. An iPhone takes no touch while it dismisses. */
export async function press(find) {
  const control = await waitFor(() => {
    expect(hardware.leaving.size).toBe(0);
    return find();
  });
  fireEvent.press(control);
}

/** Presses the control with that name, once it is enabled. */
export const tap = (name, role = 'button') =>
  press(() => screen.getByRole(role, { name, disabled: false }));

/** Presses a button of the dialog or sheet that shows `question`, and not one behind it. */
export const answer = (question, name) =>
  press(() => {
    let modal = screen.getByText(question);
    while (modal.type !== 'Modal') modal = modal.parent;
    return within(modal).getByRole('button', { name, disabled: false });
  });

export const openTab = (name) => tap(name, 'tab');

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const see = (text) => screen.findByText(text);

// By count: a failed match on an element takes seconds to print, at every try.
export const untilGone = (text) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
