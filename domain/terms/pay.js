import * as kinds from './kinds.js';

const ON_OFFER = { group: 'pay', seenWith: 'offer' };
const CONDITION = { group: 'payment', seenWith: 'offer', isOptional: true };

/** The first rows of the table. */
export const PAY_TERMS = {
  payAmount: { ...kinds.AMOUNT, ...ON_OFFER, label: { en: 'Pay', es: 'Pago' } },
  currency: {
    ...kinds.CURRENCY,
    ...ON_OFFER,
    label: { en: 'Currency', es: 'Moneda' },
    shownWith: 'payAmount',
    defaultIn: (region) => region.currency,
  },
  advanceAmount: {
    ...kinds.AMOUNT_OR_ZERO,
    ...ON_OFFER,
    label: { en: 'Advance', es: 'Anticipo' },
    isOptional: true,
  },
  paymentDays: {
    ...kinds.BUSINESS_DAYS,
    ...CONDITION,
    label: { en: 'Payment due', es: 'Plazo de pago' },
    formLabel: { en: 'Payment days', es: 'Días de pago' },
    defaultIn: (region) => region.defaultTerms.paymentDays,
  },
  freeWaitingHours: {
    ...kinds.HOURS,
    ...CONDITION,
    label: { en: 'Free waiting', es: 'Espera sin cobro' },
    formLabel: { en: 'Free waiting hours', es: 'Horas libres de espera' },
    defaultIn: (region) => region.defaultTerms.freeWaitingHours,
  },
  waitingRatePerHour: {
    ...kinds.AMOUNT_OR_ZERO,
    ...CONDITION,
    label: { en: 'Waiting rate per hour', es: 'Valor por hora de espera' },
    formLabel: { en: 'Waiting hour', es: 'Hora de espera' },
    // The operator's figure is in the region's currency.
    defaultIn: (region, currency = region.currency) =>
      currency === region.currency ? region.defaultTerms.waitingRatePerHour : null,
  },
};
