// Runs on the printer's thread.
import { buffer } from 'node:stream/consumers';
import { createFormat } from '@freight/domain/text/format';
import { translator } from '@freight/domain/text/translate';
import { buildTrack } from '@freight/domain/tracking/track';
import { BRAND } from '../brand.js';
import { addPhotos, signatures } from './pictures.js';
import { columns, createSheet, rowsOf, stack } from './sheet.js';
import * as summary from './summary.js';
import { texts } from './texts.js';

function footer({ sheet, t, format, service, region, madeAt }, page, pages) {
  const issued = t('footer', { time: format.dateTime(madeAt), zone: region.timeZone });
  const left = sheet.text('note', `${format.load(service.offer)} · ${issued}`);
  const right = sheet.text('note', t('page', { page, pages }), { align: 'right' });
  return stack([sheet.rule, columns([left, right], [4, 1])], 4);
}

/** The PDF's bytes, from what `gatherProof` gives. */
export function printProof(proof) {
  const { language, region, service, madeAt } = proof;
  const t = translator(texts, language);
  const format = createFormat({ language, region });
  const Title = `${t('title')} · ${format.load(service.offer)}`;
  const info = { Title, Author: BRAND.name, CreationDate: new Date(madeAt) };
  const sheet = createSheet({ info, lang: language, displayTitle: true });
  const timeOf = ({ at, isDoubtful }) =>
    isDoubtful ? t('doubtful', { time: format.dateTime(at) }) : format.dateTime(at);
  const path = proof.path ?? buildTrack(proof.fixes).path;
  const page = { ...proof, path, sheet, t, format, timeOf };
  const [signature, ...otherSignatures] = signatures(page);
  const held = service.photos.length - proof.pictures.length;

  sheet.add(summary.masthead(page));
  sheet.add(summary.outcome(page, signature));
  for (const cell of summary.remarks(page)) sheet.add(cell, 6);
  sheet.add(summary.sites(page));
  sheet.add(summary.particulars(page));
  sheet.add(columns([summary.times(page), summary.route(page)]));
  for (const cells of [summary.waits(page), otherSignatures]) {
    for (const row of rowsOf(2, cells)) sheet.add(row);
  }
  sheet.add(sheet.text('body', held > 0 && t('held', { count: held })));
  addPhotos(page);
  sheet.addFooters((number, pages) => footer(page, number, pages));
  sheet.doc.end();
  return buffer(sheet.doc);
}
