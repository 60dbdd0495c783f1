import { centsOf, standingOf } from '@freight/domain/money';

function withOverdue(figures, accounts) {
  const cents = accounts.reduce((sum, { balance }) => sum + centsOf(balance), 0);
  const within = (parts, isOf) =>
    parts?.map((part) =>
      withOverdue(
        part,
        accounts.filter((account) => isOf(part, account)),
      ),
    );
  return {
    ...figures,
    overdue: String(cents / 100),
    months: within(figures.months, ({ month }, { endedOn }) => endedOn.startsWith(month)),
    trucks: within(figures.trucks, ({ vehicleId }, { service }) => service.vehicleId === vehicleId),
  };
}

/**
 * One currency's sums on a later day than the server's. Balances fall due while a phone is
 * offline, and it holds every account that has one.
 */
export const agedTo = (today, sums, accounts) =>
  withOverdue(
    sums,
    accounts.filter(
      (account) => account.currency === sums.currency && standingOf(account, today) === 'overdue',
    ),
  );
