import { createElement, useEffectEvent, useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { hardware } from '../hardware';

// Long enough that whatever does not wait for it fails every time, not now and then.
const DISMISSAL_MS = 300;

/** iOS takes a while to dismiss what it has presented, and presents nothing else meanwhile. */
export function slideAway(ms, onGone = () => {}) {
  if (Platform.OS !== 'ios') return;
  const { leaving } = hardware;
  const timer = setTimeout(() => leaving.delete(timer) && onGone(), ms);
  leaving.add(timer);
}

export function present(name) {
  if (hardware.leaving.size > 0) hardware.neverPresented.push(name);
}

export default function Modal({ visible = true, onShow, onDismiss, ...props }) {
  const shown = useEffectEvent(() => onShow?.());
  const dismissed = useEffectEvent(() => onDismiss?.());
  useLayoutEffect(() => {
    if (!visible) return undefined;
    present('modal');
    shown();
    return () => slideAway(DISMISSAL_MS, dismissed);
  }, [visible]);
  return visible ? createElement('Modal', props) : null;
}
