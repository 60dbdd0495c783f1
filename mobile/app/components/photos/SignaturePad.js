import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';
import { INK } from './ink';
import { PAGE_SCRIPT, PAGE_STYLE } from './signaturePage';

/** `ref.current.submit()` calls `onSigned` with a picture's address, or `onEmpty`. */
export function SignaturePad({ ref, onBegin, onSigned, onEmpty }) {
  const pad = useRef(null);
  useImperativeHandle(ref, () => ({
    clear: () => pad.current.clearSignature(),
    submit: () => pad.current.readSignature(),
  }));
  return (
    <SignatureCanvas
      ref={pad}
      {...INK}
      webStyle={PAGE_STYLE}
      webviewProps={{ injectedJavaScript: PAGE_SCRIPT }}
      onBegin={onBegin}
      onOK={onSigned}
      onEmpty={onEmpty}
    />
  );
}
