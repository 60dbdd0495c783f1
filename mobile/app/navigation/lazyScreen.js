import { useEffect, useState } from 'react';
import { Screen } from '../components/base';
import { ErrorState, SkeletonCards } from '../components/feedback';
import { noting } from '../device/errorLog';

/** A screen whose code is loaded when it is first needed. `load` resolves to its component. */
export function lazyScreen(load) {
  let Loaded = null;

  async function preload() {
    Loaded ??= await load();
  }

  function LazyScreen(props) {
    const [state, setState] = useState(Loaded ? 'ready' : 'loading');
    useEffect(() => {
      if (state !== 'loading') return;
      preload()
        .then(() => 'ready', noting('screen/load', 'failed'))
        .then(setState);
    }, [state]);

    if (state === 'ready') return <Loaded {...props} />;
    const { navigation } = props;
    const pushed = navigation.getState().type === 'stack' && navigation.canGoBack();
    return (
      <Screen onBack={pushed ? navigation.goBack : undefined}>
        {state === 'failed' ? (
          <ErrorState onRetry={() => setState('loading')} />
        ) : (
          <SkeletonCards />
        )}
      </Screen>
    );
  }

  return Object.assign(LazyScreen, { preload });
}
