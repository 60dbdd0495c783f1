import Big from 'big.js';

/** An amount as it travels: cents appear when there are some. */
export const decimalOf = (amount) => new Big(amount).toFixed(2).replace(/\.00$/, '');

export const sumOf = (amounts) => amounts.reduce((sum, amount) => sum.plus(amount), new Big(0));
