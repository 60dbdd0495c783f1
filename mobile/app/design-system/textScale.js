import { PixelRatio } from 'react-native';

export const MAX_TEXT_SCALE = 2;

/** For the bars that stay on screen, which would otherwise leave no room for the content. */
export const BAR_TEXT_SCALE = 1.2;

/** How much the phone's settings enlarge body text. */
export const textScale = () => Math.min(PixelRatio.getFontScale(), MAX_TEXT_SCALE);

/** From this size on, what sits side by side is stacked. */
export const isTextLarge = () => textScale() > BAR_TEXT_SCALE;
