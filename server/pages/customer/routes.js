import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { LANGUAGES } from '@freight/domain/text/translate';
import { Refusal, toRefusal } from '../../platform/errors.js';
import { createCounter, limitRates } from '../../platform/http/protection.js';
import { openLink, pathOf } from '../../workflows/customerLinks/links.js';
import { readProgress } from '../../workflows/customerLinks/progress.js';
import { PRINTING, sendProof } from '../../workflows/proof/proof.js';
import { problemPage, progressPage } from './page.js';
import { FONT_WEIGHTS, fontPath, STYLE } from './style.js';

const PAGE = pathOf({ token: ':token' });

// The address is the secret, so no cache, search engine or other site may get it.
const HEADERS = {
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex, nofollow, noarchive',
};

const PAGE_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`,
  "font-src 'self'",
  'img-src data:',
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const sendPage = (reply, page) =>
  reply.type('text/html; charset=utf-8').header('content-security-policy', PAGE_POLICY).send(page);

const languageOf = ({ query, language }) =>
  LANGUAGES.includes(query.language) ? query.language : language;

// A link that ends a sentence is often copied with its full stop.
const tokenOf = ({ params }) => params.token.toLowerCase().replace(/[\s.,;:!)]+$/, '');

async function linkPages(app, { context }) {
  await limitRates(app, context.settings);
  const countPrinting = createCounter(app, PRINTING.rateLimit);

  app.addHook('onRequest', async (request, reply) => void reply.headers(HEADERS));
  app.setErrorHandler((error, request, reply) => {
    const { statusCode } = toRefusal(error);
    if (statusCode >= 500) request.log.error({ err: error }, 'a customer’s page failed');
    const page = problemPage(statusCode === 404 ? 'gone' : 'failed', languageOf(request));
    return sendPage(reply.code(statusCode), page);
  });

  async function showProgress(request, reply) {
    const token = tokenOf(request);
    const page = progressPage(await readProgress(context, await openLink(context, token)), {
      path: pathOf({ token }),
      language: languageOf(request),
      region: context.region,
      now: context.now(),
    });
    return sendPage(reply, page);
  }
  app.get(PAGE, showProgress);
  app.get(`${PAGE}/`, showProgress);

  app.get(`${PAGE}/proof.pdf`, async (request, reply) => {
    const trip = await openLink(context, tokenOf(request));
    if (trip.status !== 'delivered') throw new Refusal(404, 'not_found');
    await countPrinting(trip.id, reply);
    return sendProof(context, reply, trip, { copy: 'customer', language: languageOf(request) });
  });
}

/** What a customer's link opens, with no account and no script. */
export async function customerPages(app, { context }) {
  app.register(linkPages, { context });
  for (const weight of FONT_WEIGHTS) {
    const file = `@fontsource/poppins/files/poppins-latin-${weight}-normal.woff2`;
    app.get(fontPath(weight), async (request, reply) => {
      const font = await readFile(createRequire(import.meta.url).resolve(file));
      return reply.type('font/woff2').header('cache-control', 'public, max-age=2592000').send(font);
    });
  }
}
