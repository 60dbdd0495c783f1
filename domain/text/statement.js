// A service's account in words, for the app and the console.
import { isReversed, standingOf } from '../money.js';
import { daysBetween } from './times.js';
import { translator } from './translate.js';

const WORDS = {
  reversalOf: { en: 'Reversal: %{name}', es: 'Anulación: %{name}' },
  pickup: { en: 'Waiting at the pickup', es: 'Espera en el cargue' },
  delivery: { en: 'Waiting at the delivery', es: 'Espera en la entrega' },
  dueOn: { en: 'Due on %{date}', es: 'Vence el %{date}' },
  dueToday: { en: 'Due today', es: 'Vence hoy' },
  overdue: {
    one: { en: 'Was due yesterday', es: 'Venció ayer' },
    other: {
      en: 'Was due on %{date}, %{count} days ago',
      es: 'Venció el %{date}, hace %{count} días',
    },
  },
  noDueDate: { en: 'No due date was agreed', es: 'Sin fecha de pago acordada' },
  delivered: { en: 'Delivered on %{date}', es: 'Entregado el %{date}' },
  cancelled: { en: 'Cancelled on %{date}', es: 'Cancelado el %{date}' },
};

function nameOf({ kind, stop, isAdvance }, format) {
  if (stop) return WORDS[stop][format.language];
  return format.label('entryKind', isAdvance ? 'advance' : kind);
}

/**
 * The entries as `{charges, payments}`, which add up to the total and to what was paid. Each line
 * is its entry with a `name`, a `figure`, and whether it `isReversed`.
 */
export function statementOf({ entries, currency }, format) {
  const t = translator(WORDS, format.language);
  const statement = { charges: [], payments: [] };
  for (const entry of entries) {
    const undone = entries.find(({ id }) => id === entry.entryId);
    const isPayment = (undone ?? entry).kind === 'payment';
    statement[isPayment ? 'payments' : 'charges'].push({
      ...entry,
      name: undone ? t('reversalOf', { name: nameOf(undone, format) }) : nameOf(entry, format),
      figure: format.money(isPayment ? -entry.effect : entry.effect, currency),
      isReversed: isReversed(entry, entries),
    });
  }
  return statement;
}

/** When the balance is due or, if none is, when the service ended. */
export function describeDue(account, today, format) {
  const t = translator(WORDS, format.language);
  const { dueOn, endedOn, service } = account;
  const standing = standingOf(account, today);
  if (!endedOn) {
    return service.paymentDays === null ? t('noDueDate') : format.paymentDays(service.paymentDays);
  }
  if (standing === 'overdue') {
    return t('overdue', { date: format.date(dueOn), count: daysBetween(dueOn, today) });
  }
  if (standing !== 'owed' || !dueOn) return t(service.ending, { date: format.date(endedOn) });
  return t(dueOn === today ? 'dueToday' : 'dueOn', { date: format.date(dueOn) });
}
