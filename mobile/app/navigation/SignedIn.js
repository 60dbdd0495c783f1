import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { t } from '../content';
import { colors, useReducedMotion } from '../design-system';
import { CommandsContext, useCore } from '../hooks/useCore';
import { PhotoCaptureHost } from '../screens/photos/PhotoCaptureHost';
import { TripNews } from '../screens/trips/TripNews';
import { selectNeedsProfile } from '../services/features/accounts/selectors';
import { AppBanners } from './AppBanners';
import { BrowserBack } from './BrowserBack';
import { navigationRef } from './navigationRef';
import { Notifications } from './Notifications';
import { screenLayout } from './screenLayout';
import { STACK_SCREENS } from './screens';
import { Tabs } from './Tabs';
import { usePreloadedScreens } from './usePreloadedScreens';

const Stack = createStackNavigator();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const documentTitle = { formatter: () => t('common.appName') };

export function SignedIn() {
  const [commands] = useState(useCore().commands);
  const needsProfile = useSelector(selectNeedsProfile);
  const [beganAtSetup] = useState(needsProfile);
  const still = useReducedMotion();
  usePreloadedScreens();

  // A fixed card height makes a browser scroll the screen's content instead of the whole page.
  const screenOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(still && { animation: 'none' }),
  };

  return (
    <CommandsContext value={commands}>
      <PhotoCaptureHost navigation={navigationRef}>
        <NavigationContainer
          key={needsProfile}
          ref={navigationRef}
          theme={theme}
          documentTitle={documentTitle}
        >
          <AppBanners>
            <Stack.Navigator screenOptions={screenOptions} screenLayout={screenLayout}>
              {needsProfile ? (
                <Stack.Screen name="ProfileSetup" component={STACK_SCREENS.Profile} />
              ) : (
                <Stack.Screen
                  name="Tabs"
                  component={Tabs}
                  initialParams={beganAtSetup ? { screen: 'Vehicles' } : undefined}
                />
              )}
              {Object.entries(STACK_SCREENS).map(([name, component]) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))}
            </Stack.Navigator>
          </AppBanners>
          <TripNews />
          <BrowserBack />
          {!needsProfile && <Notifications />}
        </NavigationContainer>
      </PhotoCaptureHost>
    </CommandsContext>
  );
}
