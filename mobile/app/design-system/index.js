export { Icon } from './Icon';
export { STATUS_ICONS } from './statusIcons';
export { Text } from './Text';
export * from './tokens';
export { useReducedMotion } from './useReducedMotion';
export {
  BAR_TEXT_SCALE,
  BarText,
  isTextLarge,
  MAX_TEXT_SCALE,
  textScale,
  useLineHeight,
} from './textScale';
