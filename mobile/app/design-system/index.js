export { Icon } from './Icon';
export { STATUS_ICONS } from './statusIcons';
export { Text } from './Text';
export * from './tokens';
export { useReducedMotion } from './useReducedMotion';
export { BAR_TEXT_SCALE, isTextLarge, textScale } from './textScale';
