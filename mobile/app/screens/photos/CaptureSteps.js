import { readReceipt } from '@freight/domain/receipt';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Button } from '../../components/base';
import { Dialog } from '../../components/feedback';
import { Overlay } from '../../components/feedback/Overlay';
import { CameraStep } from '../../components/photos/CameraStep';
import { CropStep } from '../../components/photos/CropStep';
import { SignatureStep } from '../../components/photos/SignatureStep';
import { WaitingStep } from '../../components/photos/WaitingStep';
import { t } from '../../content';

const FULL_SCREEN_STEPS = ['camera', 'signature', 'opening', 'crop'];

function Step({ flow, capture: { step, photo, signedFor, receipt, saving, error }, onBack }) {
  const fields = signedFor && { receipt, onChange: flow.editReceipt };
  const status = { signedFor, fields, saving, error, onBack };
  switch (step) {
    case 'camera':
      return <CameraStep onShot={flow.shot} onProblem={flow.askAgain} onBack={onBack} />;
    case 'signature':
      return <SignatureStep {...status} onBegin={flow.markSigned} onSigned={flow.signed} />;
    case 'crop':
      return <CropStep {...status} photo={photo} onUse={flow.accept} onRetake={flow.retake} />;
    default:
      return <WaitingStep onBack={onBack} />;
  }
}

/** The steps that take the whole screen. Leaving one that holds a picture asks first. */
export function CaptureSteps({ flow, capture }) {
  const [question, setQuestion] = useState(null);
  const [wasShown, setWasShown] = useState(false);
  // A retake from the gallery opens the picker over these steps, so they stay up behind it.
  const isShown =
    FULL_SCREEN_STEPS.includes(capture?.step) || (wasShown && capture?.step === 'gallery');
  if (isShown !== wasShown) setWasShown(isShown);

  function leave() {
    if (!capture || capture.saving) return;
    const hasText = Object.keys(readReceipt(capture.receipt).values).length > 0;
    if (capture.photo || capture.isSigned) setQuestion({ about: capture.step });
    else if (hasText) setQuestion({ about: 'receipt' });
    else flow.askAgain();
  }

  const answer = (discards) => () => setQuestion({ ...question, discards });

  // On iOS the dialog must be gone before what it covers can go.
  function settle() {
    if (question?.discards) flow.cancel();
    setQuestion(null);
  }

  return (
    <Overlay visible={isShown} label={t('photos.add')} placement="bottom" onClose={leave}>
      {isShown && <Step flow={flow} capture={capture} onBack={leave} />}
      {question && (
        <Dialog
          visible={question.discards === undefined}
          icon={Trash}
          tone="error"
          title={t(`photos.discard.${question.about}`)}
          message={t('photos.discard.message')}
          onClose={answer(false)}
          onHidden={settle}
        >
          <Button title={t('photos.discard.keep')} onPress={answer(false)} />
          <Button
            title={t('photos.discard.confirm')}
            variant="destructive"
            onPress={answer(true)}
          />
        </Dialog>
      )}
    </Overlay>
  );
}
