import { createElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { hardware } from '../hardware';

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
  useEffect(() => {
    if (!visible) return undefined;
    present('modal');
    shown();
    return () => slideAway(30, dismissed);
  }, [visible]);
  return visible ? createElement('Modal', props) : null;
}
