import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { FeedbackHost, OnlineContext } from '../components/feedback';
import { setClock, setRegion } from '../content/format';
import { useCore, useOnline, useSession } from '../hooks/useCore';
import { BrokenStorageScreen } from '../screens/auth/BrokenStorageScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { StartingScreen } from '../screens/auth/StartingScreen';
import { SignedIn } from './SignedIn';

const TREES = {
  starting: StartingScreen,
  broken: BrokenStorageScreen,
  signedOut: SignInScreen,
  signedIn: SignedIn,
};

export function Root({ fontsReady }) {
  const { status, userId, config } = useSession();
  const shown = fontsReady ? status : 'starting';
  const Tree = TREES[shown];
  // Before the screens render, since they format dates and money with it.
  setRegion(config);
  setClock(useCore().commands()?.clock);

  useEffect(() => {
    if (shown !== 'starting') SplashScreen.hideAsync();
  }, [shown]);

  return (
    <OnlineContext key={userId} value={useOnline()}>
      <Tree />
      <FeedbackHost />
    </OnlineContext>
  );
}
