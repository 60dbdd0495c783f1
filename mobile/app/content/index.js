import { MESSAGES } from '@freight/domain/messages/index';
import { LABELS } from '@freight/domain/text/labels';
import { inLanguage } from '@freight/domain/text/translate';
import { I18n } from 'i18n-js';
import { account } from './account.js';
import { auth } from './auth.js';
import { benefits } from './benefits.js';
import { chat } from './chat.js';
import { clock } from './clock.js';
import { common } from './common.js';
import { fleet } from './fleet.js';
import { forms } from './forms.js';
import { money } from './money.js';
import { notifications } from './notifications.js';
import { offers } from './offers.js';
import { phones } from './phones.js';
import { photos } from './photos.js';
import { problems } from './problems.js';
import { receipt } from './receipt.js';
import { reminders } from './reminders.js';
import { settling } from './settling.js';
import { sharing } from './sharing.js';
import { stops } from './stops.js';
import { tracking } from './tracking.js';
import { trips } from './trips.js';
import { trucks } from './trucks.js';
import { waiting } from './waiting.js';

/** Each area is `{en, es}`, and its name is the first part of its keys. */
export const AREAS = {
  account,
  auth,
  benefits,
  chat,
  clock,
  common,
  fleet,
  forms,
  money,
  notifications,
  offers,
  phones,
  photos,
  problems,
  receipt,
  reminders,
  settling,
  sharing,
  stops,
  tracking,
  trips,
  trucks,
  waiting,
};

const textsIn = (language) =>
  inLanguage({ ...AREAS, labels: LABELS, messages: MESSAGES }, language);

const i18n = new I18n({ en: textsIn('en'), es: textsIn('es') });

/** Placeholders are `%{name}`. A text given as `{one, other}` is chosen by `params.count`. */
export const t = (key, params) => i18n.t(key, params);

export const currentLanguage = () => i18n.locale;

export function setLanguage(language) {
  i18n.locale = language;
}
