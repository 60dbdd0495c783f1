import { registerRootComponent } from 'expo';
import App from './App';
import { config } from './app/config';
import { setLanguage } from './app/content';
import { device } from './app/device';
import { declareLanguage } from './app/device/declareLanguage';
import { finishGooglePopup } from './app/device/googleSignIn';
import { createCore } from './app/services/core';
import { defineLocationTask } from './app/services/tracking/task';

// Google's popup loads this page only to hand its answer back. It must not start a second app.
if (!finishGooglePopup()) {
  setLanguage(device.language);
  declareLanguage(device.language);
  const core = createCore({ device, config });
  defineLocationTask({ core, device });
  registerRootComponent(() => <App core={core} />);
}
