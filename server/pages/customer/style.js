import { palette, tones } from '@freight/domain/palette';

export const FONT_WEIGHTS = [400, 600];
export const fontPath = (weight) => `/fonts/poppins-${weight}.woff2`;

const fontFaces = FONT_WEIGHTS.map(
  (weight) => `@font-face { font-family: Poppins; font-weight: ${weight}; font-display: swap;
  src: url(${fontPath(weight)}) format('woff2') }`,
);

const toneClasses = Object.entries(tones).map(
  ([name, { text, tint }]) => `.${name} { color: ${text}; background: ${tint} }`,
);

export const STYLE = `
${fontFaces.join('\n')}
* { box-sizing: border-box; margin: 0; padding: 0 }
body { max-width: 30rem; margin: auto; padding: 1rem; font: 0.9375rem/1.47 Poppins, system-ui, sans-serif;
  color: ${palette.text}; background: ${palette.page}; overflow-wrap: anywhere }
header { display: flex; align-items: center; gap: 0.625rem; padding: 0.25rem 0 1.5rem; font-weight: 600 }
main, section, dl { display: grid; gap: 0.75rem }
h1 { font-size: 1.5rem; line-height: 1.25 }
h2 { font-size: 0.8125rem; letter-spacing: 0.04em; text-transform: uppercase; color: ${palette.secondaryText} }
h1, h2, b { font-weight: 600 }
hgroup { display: grid; gap: 0.5rem; justify-items: start; margin-bottom: 0.5rem }
hgroup p, dt, small, footer { color: ${palette.secondaryText} }
dt, small, footer { font-size: 0.8125rem }
small { display: block }
section { padding: 1rem; border: 1px solid ${palette.cardBorder}; border-radius: 1rem; background: ${palette.card} }
dl div + div { padding-top: 0.75rem; border-top: 1px solid ${palette.cardBorder} }
dd { white-space: pre-line }
dd b { display: block }
.lead div:first-child b { font-size: 1.25rem; line-height: 1.4 }
.ends { grid-template-columns: 1fr 1fr }
.ends div + div { padding: 0 0 0 1rem; border-top: 0; border-left: 1px solid ${palette.cardBorder} }
.chip { display: inline-block; padding: 0.25rem 0.75rem; border-radius: 1rem; font-size: 0.8125rem; font-weight: 600 }
dd .chip { margin-top: 0.375rem }
.remarks { padding: 0.75rem; border-radius: 0.75rem; white-space: pre-line }
.remarks b { display: block }
${toneClasses.join('\n')}
li { position: relative; min-height: 3.25rem; padding: 0 0 0.75rem 2rem; list-style: none; color: ${palette.secondaryText} }
li:last-child { min-height: 0; padding-bottom: 0 }
li::before, li:not(:last-child)::after { content: ''; position: absolute; box-sizing: border-box }
li::before { top: 0.1875rem; left: 0; width: 1rem; height: 1rem; border: 2px solid ${palette.inputBorder}; border-radius: 50% }
li::after { top: 1.4375rem; bottom: 0; left: calc(0.5rem - 1px); width: 2px; background: ${palette.cardBorder} }
li.done, li[aria-current] { color: ${palette.text} }
li.done::before, li.done::after { border: 0; background: ${tones.success.text} }
li[aria-current] { font-weight: 600 }
li[aria-current]::before { border: 0.3125rem solid ${palette.mainGradient[0]} }
li small { font-weight: 400 }
a { color: ${palette.link} }
a:active { opacity: 0.8 }
.button { display: grid; place-items: center; min-height: 3.25rem; padding: 0.5rem 1rem; border-radius: 1rem;
  border: 1px solid ${palette.inputBorder}; color: inherit; background: ${palette.card};
  font-weight: 600; text-align: center; text-decoration: none }
.button.main { border: 0; color: ${palette.card};
  background: ${palette.mainGradient[0]} linear-gradient(90deg, ${palette.mainGradient}) }
footer { padding: 1.25rem 0; text-align: center }
footer a { display: inline-block; padding: 0.9375rem }
`;
