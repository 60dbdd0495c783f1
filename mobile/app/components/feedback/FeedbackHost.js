import { useEffect, useState } from 'react';
import { t } from '../../content';
import { Button } from '../base/Button';
import { Dialog } from './Dialog';
import { useOverlayPresented } from './Overlay';
import { sharedValue, useSharedValue } from './sharedValue';
import { dismissToast, ToastOutlet } from './Toast';

const questions = sharedValue([]);
let lastId = 0;

/**
 * Asks `{title, message?, icon?, tone?, confirmLabel, cancelLabel?, destructive?}` and resolves
 * with the answer once the dialog has left the screen. When `destructive`, declining is the main
 * button. `cancelLabel: null` leaves one button. `Extra` is a component that goes above them.
 */
export function confirm(question) {
  return new Promise((resolve) => {
    questions.update((open) => [...open, { ...question, id: ++lastId, resolve }]);
  });
}

/** Tells something that must be read, with one button. */
export const inform = (notice) =>
  confirm({ confirmLabel: t('common.ok'), cancelLabel: null, ...notice });

function settle(question, answer) {
  questions.update((open) => open.filter((other) => other !== question));
  question.resolve(answer);
}

function Question({ question }) {
  const [answer, setAnswer] = useState(null);
  const {
    icon,
    title,
    message,
    destructive,
    confirmLabel,
    cancelLabel = t('common.cancel'),
  } = question;
  const give = (value) => () => setAnswer((first) => first ?? value);
  return (
    <Dialog
      visible={answer === null}
      icon={icon}
      tone={question.tone ?? (destructive ? 'error' : 'brand')}
      title={title}
      message={message}
      onClose={give(false)}
      onHidden={() => settle(question, answer)}
    >
      {question.Extra && <question.Extra />}
      {destructive ? (
        <>
          <Button title={cancelLabel} onPress={give(false)} />
          <Button title={confirmLabel} variant="destructive" onPress={give(true)} />
        </>
      ) : (
        <>
          <Button title={confirmLabel} onPress={give(true)} />
          {cancelLabel && <Button title={cancelLabel} variant="secondary" onPress={give(false)} />}
        </>
      )}
    </Dialog>
  );
}

/** Mounted once for each account, so that nothing said to one is left on screen for the next. */
export function FeedbackHost() {
  const [question] = useSharedValue(questions);
  const covered = useOverlayPresented();
  useEffect(
    () => () => {
      dismissToast();
      questions.get().forEach((open) => settle(open, false));
    },
    [],
  );
  return (
    <>
      {question && <Question key={question.id} question={question} />}
      {!covered && <ToastOutlet />}
    </>
  );
}
