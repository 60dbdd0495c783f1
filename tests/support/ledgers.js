/** A decimal string as whole cents, by other means than the product's. */
export function cents(amount) {
  const [whole, part = ''] = amount.split('.');
  return BigInt(whole + part.padEnd(2, '0'));
}

export const sumInCents = (amounts) => amounts.reduce((sum, amount) => sum + cents(amount), 0n);

/** What is wrong with an account, given its service. */
export function* faultsOfAccount({ entries, pay, total, paid, balance }, { status, offer }) {
  const effectOf = (some) => sumInCents(some.map(({ effect }) => effect));
  const reversalsOf = ({ id }) => entries.filter(({ entryId }) => entryId === id);
  const payments = entries.filter((one) => one.kind === 'payment' && !reversalsOf(one)[0]);

  if (effectOf(entries) !== cents(balance)) yield 'the entries do not add up to the balance';
  if (cents(total) - cents(paid) !== cents(balance)) yield 'the balance is not total minus paid';
  if (effectOf(payments) !== -cents(paid)) yield 'the payments do not add up to what was paid';
  if (pay !== (status === 'cancelled' ? '0' : offer.payAmount))
    yield 'the pay is not the service’s';
  for (const entry of entries) {
    const reversals = reversalsOf(entry);
    if (reversals[0] && effectOf([entry, ...reversals]) !== 0n)
      yield 'a reversal does not cancel out';
  }
}
