import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import Pad from 'signature_pad';
import { INK, signatureProblem } from './ink';

const SHARPNESS = 2;
const STYLE = { position: 'absolute', width: '100%', height: '100%' };

export function SignaturePad({ ref, onBegin, onSigned, onProblem }) {
  const canvas = useRef(null);
  const pad = useRef(null);
  const begin = useEffectEvent(onBegin);

  useEffect(() => {
    const element = canvas.current;
    const created = new Pad(element, INK);
    created.addEventListener('beginStroke', () => begin());
    // Resizing a canvas empties it.
    const resizes = new ResizeObserver(() => {
      const strokes = created.toData();
      element.width = element.offsetWidth * SHARPNESS;
      element.height = element.offsetHeight * SHARPNESS;
      element.getContext('2d').scale(SHARPNESS, SHARPNESS);
      created.fromData(strokes);
    });
    resizes.observe(element);
    pad.current = created;
    return () => {
      resizes.disconnect();
      created.off();
    };
  }, []);

  async function submit() {
    const problem = signatureProblem(pad.current.toData());
    if (problem) return onProblem(problem);
    const blob = await new Promise((resolve) => canvas.current.toBlob(resolve));
    return onSigned(URL.createObjectURL(blob));
  }

  useImperativeHandle(ref, () => ({ clear: () => pad.current.clear(), submit }));

  return <canvas ref={canvas} style={STYLE} />;
}
