import { createContext, useContext } from 'react';
import { PixelRatio } from 'react-native';
import { typography } from './tokens';

export const MAX_TEXT_SCALE = 2;
export const BAR_TEXT_SCALE = 1.2;

// Headings grow less than body text, so that a long word or a sum of money keeps to one line.
const LARGEST_FONT_SIZE = 34;

const ScaleLimit = createContext(MAX_TEXT_SCALE);

/** For what stays on screen, which at large text would leave no room for the content. */
export const BarText = ({ children }) => <ScaleLimit value={BAR_TEXT_SCALE}>{children}</ScaleLimit>;

/** How much the phone's settings enlarge body text. */
export const textScale = () => Math.min(PixelRatio.getFontScale(), MAX_TEXT_SCALE);

/** From this size on, what sits side by side is stacked, and decoration gives way. */
export const isTextLarge = () => textScale() > BAR_TEXT_SCALE;

export const useMaxScale = (variant) =>
  Math.min(useContext(ScaleLimit), LARGEST_FONT_SIZE / typography[variant].fontSize);

/** The height of a line as it is drawn, for setting a mark beside a text's first line. */
export const useLineHeight = (variant) =>
  typography[variant].lineHeight * Math.min(textScale(), useMaxScale(variant));
