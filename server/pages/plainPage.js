import { palette } from '@freight/domain/palette';
import { escapeHtml } from './html.js';

export const link = (href, label) => `<a href="${escapeHtml(href)}">${escapeHtml(label)}</a>`;
export const items = (lines) => lines.map((line) => `<li>${line}</li>`).join('');

/** Links to support's email and phone, for those that are set. */
export const supportLinks = ({ settings: { supportEmail }, region: { supportPhone } }) =>
  [
    supportEmail && link(`mailto:${supportEmail}`, supportEmail),
    supportPhone && link(`tel:${supportPhone}`, supportPhone),
  ].filter(Boolean);

const render = (language, title, body) => `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>
  body { max-width: 36rem; margin: 2rem auto; padding: 0 1.25rem; font: 1rem/1.6 system-ui, sans-serif;
    color: ${palette.text}; background: ${palette.page} }
  h1 { font-size: 1.6rem; line-height: 1.25 }
  h2 { font-size: 1.15rem; margin-top: 2rem }
  li { margin: 0.6rem 0 }
  a { color: ${palette.link}; overflow-wrap: anywhere }
</style>
<main>
<h1>${title}</h1>
${body}
</main>
</html>`;

/** Sends a page of text in the reader's language. `title` and `body` are HTML. */
export const sendPlainPage = (reply, title, body) =>
  reply
    .type('text/html; charset=utf-8')
    .header('vary', 'accept-language')
    .send(render(reply.request.language, title, body));
