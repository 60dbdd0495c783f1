import { mapColours } from '@freight/domain/atlas/mapColours';
import { palette, tones } from '@freight/domain/palette';

const dashed = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

/** Hands the product's colours to the style sheets: `palette.cardBorder` is `--card-border`. */
export function applyPalette(element) {
  const set = (name, value) => element.style.setProperty(`--${dashed(name)}`, String(value));
  for (const [name, value] of Object.entries(palette)) set(name, value);
  for (const [name, value] of Object.entries(mapColours)) set(`map-${name}`, value);
  for (const [name, { text, tint }] of Object.entries(tones)) {
    set(name, text);
    set(`${name}-tint`, tint);
  }
}
