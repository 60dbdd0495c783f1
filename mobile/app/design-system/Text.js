import { Text as NativeText } from 'react-native';
import { MAX_TEXT_SCALE } from './textScale';
import { colorOf, fonts, typography } from './tokens';

// Headings grow less than body text, so that a long word or a sum of money keeps to one line.
const LARGEST_FONT_SIZE = 40;

/** All text. `variant` is a key of `typography`, `weight` of `fonts`, `color` of `colors`. */
export function Text({ variant = 'body', color = 'text', weight, align, style, ...props }) {
  const look = { color: colorOf(color), textAlign: align };
  const maxScale = Math.min(MAX_TEXT_SCALE, LARGEST_FONT_SIZE / typography[variant].fontSize);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...props}
      style={[typography[variant], look, weight && { fontFamily: fonts[weight] }, style]}
    />
  );
}
