import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';
import { INK } from './ink';

// The buttons are ours, so the library's own are hidden.
const PAGE_STYLE = `
  .m-signature-pad, .m-signature-pad--body { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }`;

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
      onBegin={onBegin}
      onOK={onSigned}
      onEmpty={onEmpty}
    />
  );
}
