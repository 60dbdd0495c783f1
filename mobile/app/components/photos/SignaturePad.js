import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';
import { INK, signatureProblem } from './ink';
import { PAGE_SCRIPT, PAGE_STYLE } from './signaturePage';

/** `ref.current.submit()` calls `onSigned` with a picture's address, or `onProblem` with its name. */
export function SignaturePad({ ref, onBegin, onSigned, onProblem }) {
  const pad = useRef(null);
  useImperativeHandle(ref, () => ({
    clear: () => pad.current.clearSignature(),
    submit: () => pad.current.getData(),
  }));

  function judge(strokes) {
    const problem = signatureProblem(JSON.parse(strokes));
    if (problem) onProblem(problem);
    else pad.current.readSignature();
  }

  return (
    <SignatureCanvas
      ref={pad}
      {...INK}
      webStyle={PAGE_STYLE}
      webviewProps={{ injectedJavaScript: PAGE_SCRIPT }}
      onBegin={onBegin}
      onGetData={judge}
      onOK={onSigned}
    />
  );
}
