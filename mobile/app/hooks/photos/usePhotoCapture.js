import { createContext, useCallback, useContext, useEffect, useLayoutEffect, useRef } from 'react';

export const CaptureContext = createContext(null);

/**
 * Returns `open({signature})`, which takes the user from choosing a source to a finished JPEG and
 * calls `onPicture({uri, source, takenAt, lat?, lng?})`. If that rejects, its message is shown and
 * the photo stays on screen for another try. `purpose` names this place across restarts, so that a
 * capture which the system cut short comes back to it.
 */
export function usePhotoCapture(purpose, onPicture) {
  const flow = useContext(CaptureContext);
  const receiver = useRef(onPicture);
  useLayoutEffect(() => {
    receiver.current = onPicture;
  });
  useEffect(() => flow.listen(purpose, receiver), [flow, purpose]);
  return useCallback(
    ({ signature = false } = {}) => flow.open(purpose, receiver, signature),
    [flow, purpose],
  );
}
