import { readReceipt } from '@freight/domain/receipt';
import { sharedValue } from '../../components/feedback/sharedValue';
import { t } from '../../content';
import { device } from '../../device';
import { logError, noting } from '../../device/errorLog';
import { discard, stillExists } from '../../device/photos/bitmap';
import { pickFromGallery, takeInterruptedPick } from '../../device/photos/gallery';
import { PhotoProblem } from '../../device/photos/problems';
import { finishPhoto, openPhoto } from '../../device/photos/processing';
import { messageFor } from '../useAction';

const DRAFT = 'photo-capture';

/**
 * The time and place of this moment. The place is filled in if it comes in time, never awaited. A
 * picture from the gallery was taken elsewhere, and gets none.
 */
function stampNow(clock, source) {
  const mark = clock.mark();
  const stamp = { takenAt: mark.shownAt, clockStamp: mark.stamp };
  if (source === 'gallery') return stamp;
  device.location.lastKnownPlace().then((place) => Object.assign(stamp, place));
  return stamp;
}

function logProblem(problem) {
  const fault = problem instanceof PhotoProblem ? problem.cause : problem;
  if (fault) logError('photos/capture', fault);
}

function explain(error) {
  if (!(error instanceof PhotoProblem)) return messageFor(error);
  logProblem(error);
  return `${t(`photos.problems.${error.code}.title`)}. ${t(`photos.problems.${error.code}.help`)}`;
}

/**
 * One account's capture in progress. `state` is null, or has a `step`: source, then camera,
 * gallery or signature, then opening and crop. Until the picture is handed over, a draft holds
 * enough to carry on after the system kills the app.
 */
export function createCaptureFlow({ drafts, clock, currentRoute, openRoute }) {
  const state = sharedValue(null);
  const receivers = new Map();
  let interrupted = null;

  const change = (changes) => state.update((now) => now && { ...now, ...changes });

  // The draft is only a safety net. If the disk is full, the save itself says so.
  const forget = () => drafts.remove(DRAFT).catch(noting('photos/draft'));
  function remember(shot) {
    const { purpose, route, signedFor, receipt } = state.get();
    return drafts
      .write(DRAFT, { purpose, route, signedFor, receipt, ...shot })
      .catch(noting('photos/draft'));
  }

  function enter(step, details) {
    const { purpose, route, signedFor, receipt, receiver, photo } = state.get();
    if (photo) discard(photo.uri);
    state.update(() => ({ purpose, route, signedFor, receipt, receiver, step, ...details }));
    return state.get();
  }

  function end() {
    if (state.get()?.photo) discard(state.get().photo.uri);
    state.update(() => null);
  }

  function askAgain(problem) {
    logProblem(problem);
    if (!state.get()) return;
    enter('source', { problem: problem?.code });
    forget();
  }

  async function review(uri, source, stamp = stampNow(clock, source)) {
    // A shot can arrive after the user has left the camera.
    if (state.get()?.step !== source) return discard(uri);
    const opening = enter('opening');
    try {
      await remember({ uri, source, stamp });
      const photo = await openPhoto(uri);
      if (state.get() !== opening) return discard(photo.uri);
      enter('crop', { photo, source, stamp });
      await remember({ uri: photo.uri, source, stamp });
    } catch (problem) {
      if (state.get() === opening) askAgain(problem);
    } finally {
      discard(uri);
    }
  }

  async function pick() {
    const picking = state.get();
    await remember({ source: 'gallery' });
    try {
      const uri = await pickFromGallery();
      if (uri) await review(uri, 'gallery');
      else if (state.get() === picking) askAgain();
    } catch (problem) {
      askAgain(problem);
    }
  }

  async function save(uri, edit) {
    const { receiver, saving, photo, source, stamp = stampNow(clock, source) } = state.get();
    if (saving) return;
    const { values: receipt, errors } = readReceipt(state.get().receipt);
    const [mistake] = Object.entries(errors).map(
      ([name, code]) => `${t(`receipt.${name}`)}: ${t(`messages.${code}`)}`,
    );
    if (mistake) return change({ error: mistake });
    change({ saving: true, error: null });
    let finished;
    try {
      finished = await finishPhoto(uri, edit);
      // First, so that a kill just after the save cannot offer the same photo again.
      await forget();
      await receiver.current({ uri: finished, source, receipt, ...stamp });
      end();
    } catch (error) {
      if (finished) discard(finished);
      if (!state.get()) return;
      change({ saving: false, error: explain(error) });
      if (photo) await remember({ uri: photo.uri, source, stamp });
    }
  }

  function resumeIfReceived() {
    const receiver = interrupted && receivers.get(interrupted.purpose);
    if (!receiver || state.get()) return;
    const { uri, source, stamp, ...capture } = interrupted;
    interrupted = null;
    state.update(() => ({ ...capture, receiver, step: source }));
    review(uri, source, stamp);
  }

  return {
    state,
    askAgain,
    pick,
    end,

    /** `receiver.current` takes the pictures of a purpose. Returns the way to stop. */
    listen(purpose, receiver) {
      receivers.set(purpose, receiver);
      resumeIfReceived();
      return () => receivers.get(purpose) === receiver && receivers.delete(purpose);
    },

    open(purpose, receiver, document) {
      if (state.get()) return;
      interrupted = null;
      state.update(() => ({
        purpose,
        receiver,
        ...document,
        route: currentRoute(),
        step: 'source',
      }));
    },

    choose: (source) => state.get()?.step === 'source' && enter(source, { source }),
    shot: (uri) => review(uri, 'camera'),
    signed: (uri) => save(uri).finally(() => discard(uri)),
    markSigned: () => change({ isSigned: true }),
    accept: (edit) => save(state.get().photo.uri, edit),

    editReceipt(fields) {
      if (!state.get()) return;
      const { receipt, photo, source, stamp, saving } = state.get();
      if (saving) return;
      change({ receipt: { ...receipt, ...fields }, error: null });
      if (photo) remember({ uri: photo.uri, source, stamp });
    },

    retake() {
      const { source } = state.get();
      enter(source);
      if (source === 'gallery') pick();
      else forget();
    },

    cancel() {
      if (state.get()?.saving) return;
      end();
      forget();
    },

    /** Returns to the screen of a capture that a kill cut short, and offers its picture there. */
    async recover() {
      const draft = await drafts.read(DRAFT);
      if (!draft) return;
      const uri = draft.uri ?? (await takeInterruptedPick());
      if (state.get()) return;
      if (!uri || !stillExists(uri)) return forget();
      interrupted = { ...draft, uri };
      // Only once: the screen may no longer take this photo.
      await drafts.write(DRAFT, { ...interrupted, route: undefined });
      if (draft.route && !receivers.has(draft.purpose)) openRoute(draft.route);
      resumeIfReceived();
    },
  };
}
