import { Text as NativeText } from 'react-native';
import { useMaxScale } from './textScale';
import { colorOf, fonts, typography } from './tokens';

/** All text. `variant` is a key of `typography`, `weight` of `fonts`, `color` of `colors`. */
export function Text({ variant = 'body', color = 'text', weight, align, style, ...props }) {
  const look = { color: colorOf(color), textAlign: align };
  const maxScale = useMaxScale(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...props}
      style={[typography[variant], look, weight && { fontFamily: fonts[weight] }, style]}
    />
  );
}
