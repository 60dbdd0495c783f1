import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import App from './App';
import { config } from './app/config';
import { setLanguage } from './app/content';
import { device } from './app/device';
import { declareLanguage } from './app/device/declareLanguage';
import { logErrorsTo } from './app/device/errorLog';
import { finishGooglePopup } from './app/device/googleSignIn';
import { keepOfflineCopy } from './app/device/offlineCopy';
import { createCore } from './app/services/core';
import { defineTasks } from './app/services/tasks';

// Metro runs a module only when it is first used, so whatever must happen at load is called here.
// Google's popup loads this page only to hand its answer back. It must not start a second app.
if (!finishGooglePopup()) {
  SplashScreen.preventAutoHideAsync();
  setLanguage(device.language);
  declareLanguage(device.language);
  const core = createCore({ device, config });
  logErrorsTo(core.log);
  keepOfflineCopy().catch(core.log.noting('app/offlineCopy'));
  defineTasks({ core, device });
  registerRootComponent(() => <App core={core} />);
}
