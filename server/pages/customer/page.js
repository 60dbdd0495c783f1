import { describeArrival } from '@freight/domain/arrival/describe';
import { LIMITS } from '@freight/domain/limits';
import { STATUS_TONES } from '@freight/domain/palette';
import { receiptOf } from '@freight/domain/receipt';
import { createFormat } from '@freight/domain/text/format';
import { LANGUAGES, translator } from '@freight/domain/text/translate';
import { eventOf, isActive } from '@freight/domain/tripFlow';
import { TRIP_ORDER } from '@freight/domain/vocabulary';
import { arrivalMarkOf } from '@freight/domain/waiting/marks';
import { BRAND } from '../../workflows/proof/brand.js';
import { html, trusted } from '../html.js';
import { STYLE } from './style.js';
import { texts } from './texts.js';

const frame = (language, title, content, footer) =>
  html`<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="robots" content="noindex, nofollow" />
      <meta name="referrer" content="no-referrer" />
      <link rel="icon" href="data:," />
      <title>${title}</title>
      ${trusted(`<style>${STYLE}</style>`)}
      <header>
        <svg width="${BRAND.size}" height="${BRAND.size}" fill="#fff" aria-hidden="true">
          <rect width="100%" height="100%" rx="${BRAND.radius}" fill="${BRAND.colour}" />
          <path d="${BRAND.body}" />
          <path d="${BRAND.wheels}" stroke="${BRAND.colour}" />
        </svg>
        ${BRAND.name}
      </header>
      <main>${content}</main>
      ${footer}
    </html>`.toString();

const chip = (tone, text) => html`<span class="chip ${tone}">${text}</span>`;
const note = (text) => text && html`<small>${text}</small>`;
const fact = (label, value, more) =>
  value &&
  html`<div>
    <dt>${label}</dt>
    <dd><b>${value}</b>${more}</dd>
  </div>`;

const arrivalOf = ({ service, estimate }) => estimate?.basis === 'mark' && arrivalMarkOf(service);

const moment = ({ t, format }, label, { at, isDoubtful }, more) =>
  fact(label, format.dateTime(at), [isDoubtful && t('doubtful'), more].map(note));

function arrivalFact(view) {
  const { t, format, now, service, estimate } = view;
  const arrival = arrivalOf(view);
  if (arrival) return moment(view, t('arrival'), arrival);
  if (!estimate) return null;
  const { when, verdict, tone } = describeArrival(estimate, service.offer, format, now);
  return fact(t(estimate.isThere ? 'arrival' : 'estimate'), when, chip(tone, verdict));
}

function positionFact({ t, format, now, position }) {
  if (!position) return fact(t('position'), t('noPosition'), note(t('noSignal')));
  const isOld = now - Date.parse(position.seenAt) > LIMITS.silentMinutes * 60_000;
  const notes = [format.age(position.seenAt), isOld && t('noSignal')].map(note);
  return fact(t('position'), t('near', position), notes);
}

function underWay(view) {
  const { t, format, address, service } = view;
  const { pickupFrom, pickupTo, deliveryBy } = service.offer;
  const facts = view.isWithLoad
    ? [arrivalFact(view), positionFact(view)]
    : fact(t('pickupWindow'), format.window(pickupFrom, pickupTo));
  return html`<section>
    <dl class="lead">${facts} ${fact(format.term('deliveryBy'), format.dateTime(deliveryBy))}</dl>
    <a class="button" href="${address()}">${t('refresh')}</a>
  </section>`;
}

function delivered(view) {
  const { t, format, address, service } = view;
  const { receiverName, remarks } = receiptOf(service);
  const whose = service.deliveredBy === 'operations' && format.label('outcome', 'delivered');
  return html`<section>
    <dl class="lead">
      ${moment(view, format.label('status', 'delivered'), eventOf(service, 'delivered'), whose)}
      ${fact(t('receiver'), receiverName)}
    </dl>
    ${remarks && html`<p class="remarks warning"><b>${t('remarks')}</b>${remarks}</p>`}
    <a class="button main" href="${address('/proof.pdf')}">${t('proof')}</a>
  </section>`;
}

function stages({ t, format, service }) {
  function stage(status, place) {
    const event = eventOf(service, status);
    if (!event && place < TRIP_ORDER.indexOf(service.status)) return null;
    const times = event && [format.dateTime(event.at), event.isDoubtful && t('doubtful')].map(note);
    const content = [format.label('status', status), times];
    if (status === service.status && isActive(status)) {
      return html`<li aria-current="step">${content}</li>`;
    }
    return html`<li class="${event && 'done'}">${content}</li>`;
  }
  return html`<section>
    <h2>${t('progress')}</h2>
    <ol>
      ${TRIP_ORDER.map(stage)}
    </ol>
  </section>`;
}

/** The page at `path`, from what `readProgress` gives. It names no cargo, plate or driver. */
export function progressPage(progress, { path, language, region, now }) {
  const t = translator(texts, language);
  const format = createFormat({ language, region, now: () => now });
  const address = (part = '', to = language) => `${path}${part}?language=${to}`;
  const view = { ...progress, t, format, now, address };
  const { status, offer, stops } = progress.service;
  const isCancelled = status === 'cancelled';
  const other = LANGUAGES.find((each) => each !== language);
  const time = `${format.date(now)}, ${format.time(now)}`;

  const content = html`<hgroup>
      ${chip(STATUS_TONES[status], format.label('status', status))}
      <h1>${t(`headline.${arrivalOf(progress) ? 'arrived' : status}`)}</h1>
      <p>${[format.load(offer), offer.customerReference].filter(Boolean).join(' · ')}</p>
    </hgroup>
    <section>
      <dl class="ends">${stops.map(({ kind, label }) => fact(t(kind), label))}</dl>
    </section>
    ${isActive(status) && underWay(view)} ${status === 'delivered' && delivered(view)}
    ${isCancelled ? html`<section>${t('cancelledHelp')}</section>` : stages(view)}`;
  const footer = html`<footer>
    <p>${t('updated', { time, zone: region.timeZone })}</p>
    <a href="${address('', other)}" lang="${other}">${t('otherLanguage')}</a>
  </footer>`;
  return frame(language, `${format.load(offer)} · ${BRAND.name}`, content, footer);
}

/** `problem` is `gone` or `failed`. */
export function problemPage(problem, language) {
  const t = translator(texts[problem], language);
  return frame(
    language,
    t('title'),
    html`<h1>${t('title')}</h1>
      <p>${t('help')}</p>`,
  );
}
