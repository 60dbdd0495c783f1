import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSharedValue } from '../../components/feedback/sharedValue';
import { SourceSheet } from '../../components/photos/SourceSheet';
import { noting } from '../../device/errorLog';
import { createCaptureFlow } from '../../hooks/photos/captureFlow';
import { CaptureContext } from '../../hooks/photos/usePhotoCapture';
import { useCommands } from '../../hooks/useCore';
import { CaptureSteps } from './CaptureSteps';

function routesOf(navigation) {
  return {
    currentRoute() {
      const { name, params } = navigation.getCurrentRoute();
      return { name, params };
    },
    openRoute({ name, params }) {
      if (navigation.getCurrentRoute().name !== name) navigation.navigate(name, params);
    },
  };
}

function Capture({ flow }) {
  const capture = useSharedValue(flow.state);
  const isChoosing = capture?.step === 'source';

  // The sheet keeps its rows while it slides away.
  const [choice, setChoice] = useState(null);
  if (isChoosing && choice !== capture) setChoice(capture);

  useEffect(() => {
    if (isChoosing) Keyboard.dismiss();
  }, [isChoosing]);

  return (
    <>
      <SourceSheet
        visible={isChoosing}
        sources={['camera', 'gallery', ...(choice?.signedFor ? ['signature'] : [])]}
        problem={choice?.problem}
        onChoose={flow.choose}
        onClose={flow.cancel}
        onHidden={() => flow.state.get()?.step === 'gallery' && flow.pick()}
      />
      <CaptureSteps flow={flow} capture={capture} />
    </>
  );
}

/** Shows photo capture over any screen of one account. `navigation` is the container's ref. */
export function PhotoCaptureHost({ navigation, children }) {
  const { drafts, clock } = useCommands();
  const [flow] = useState(() => createCaptureFlow({ drafts, clock, ...routesOf(navigation) }));

  useEffect(() => {
    // A picture that cannot be recovered was never shown as saved.
    flow.recover().catch(noting('photos/recover'));
    return flow.end;
  }, [flow]);

  return (
    <CaptureContext value={flow}>
      {children}
      <Capture flow={flow} />
    </CaptureContext>
  );
}
