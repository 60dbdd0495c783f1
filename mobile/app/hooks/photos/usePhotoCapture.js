import { createContext, useCallback, useContext, useEffect, useLayoutEffect, useRef } from 'react';

export const CaptureContext = createContext(null);

/**
 * Returns `open()`, which takes the user from choosing a source to a finished JPEG and
 * calls `onPicture({uri, source, takenAt, lat?, lng?})`. If that rejects, its message is shown and
 * the photo stays on screen for another try. `purpose` names this place across restarts, so that a
 * capture which the system cut short comes back to it.
 *
 * A delivery document is opened with `{signedFor, receipt?}`: the offer, and what is already typed.
 * It can then be a signature, and its picture has the `receipt`.
 */
export function usePhotoCapture(purpose, onPicture) {
  const flow = useContext(CaptureContext);
  const receiver = useRef(onPicture);
  useLayoutEffect(() => {
    receiver.current = onPicture;
  });
  useEffect(() => flow.listen(purpose, receiver), [flow, purpose]);
  return useCallback(
    ({ signedFor, receipt } = {}) => flow.open(purpose, receiver, { signedFor, receipt }),
    [flow, purpose],
  );
}
