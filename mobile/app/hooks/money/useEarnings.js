import { standingOf } from '@freight/domain/money';
import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { NO_FIGURES } from '../../components/money/parts';
import { agedTo } from '../../services/features/money/ageing';
import { selectEarnings, selectServiceAccounts } from '../../services/features/money/selectors';
import { useCommands } from '../useCore';
import { usePaging } from '../usePaging';
import { useToday } from '../useToday';

const FEWEST_MONTHS = 6;

/** From the first month with earnings until this one, with none left out. */
function monthsUntil(today, months) {
  const [year, number] = today.split('-');
  return Array.from({ length: 12 }, (_, ago) =>
    new Date(Date.UTC(year, number - 1 - ago)).toISOString().slice(0, 7),
  )
    .filter((month, ago) => ago < FEWEST_MONTHS || month >= months[0]?.month)
    .map((month) => months.find((known) => known.month === month) ?? { month, ...NO_FIGURES })
    .reverse();
}

/** The accounts that the phone lacks: all of a chosen month's at once, or else page by page. */
function useOlderAccounts(month, hasOlder) {
  const { money } = useCommands();
  const [wholeMonth, setWholeMonth] = useState(null);
  const { failed, load } = usePaging(
    useCallback(() => money.loadAccounts(month).then(() => setWholeMonth(month)), [money, month]),
  );
  const isLacking = hasOlder && (!month || wholeMonth !== month);
  useEffect(() => {
    if (month && isLacking) load();
  }, [month, isLacking, load]);
  return { isLacking, failed, load };
}

/** Earnings in one currency, for a chosen month or for all time. `sums` is null with no account. */
export function useEarnings() {
  const earnings = useSelector(selectEarnings);
  const held = useSelector(selectServiceAccounts);
  const today = useToday();
  const [chosenCurrency, chooseCurrency] = useState(null);
  const [month, chooseMonth] = useState(null);
  const older = useOlderAccounts(month, Boolean(earnings?.olderCursor));

  const all = earnings ? [...earnings.currencies, ...held] : [];
  const currencies = [...new Set(all.map((each) => each.currency))];
  const currency = currencies.includes(chosenCurrency) ? chosenCurrency : currencies[0];
  const isKnown = Boolean(earnings);
  if (!currency) return { isKnown, sums: null, accounts: [], older };

  const isInCurrency = (each) => each.currency === currency;
  const sent = earnings.currencies.find(isInCurrency) ?? { currency, months: [], ...NO_FIGURES };
  const sums = today > earnings.today ? agedTo(today, sent, held) : sent;
  const months = monthsUntil(today, sums.months);
  const accounts = held.filter(isInCurrency);
  return {
    ...{ isKnown, today, currencies, chooseCurrency, month, chooseMonth, sums, months, older },
    figures: months.find((each) => each.month === month) ?? sums,
    nextDueOn: accounts.find((each) => each.dueOn && standingOf(each, today) === 'owed')?.dueOn,
    accounts: accounts.filter(({ endedOn }) => (endedOn ?? today).startsWith(month ?? '')),
  };
}
