import { LIMITS } from '../limits.js';

export const moneyMessages = {
  account_changed: {
    en: 'The account changed since you saw it, so nothing was recorded. Check it, and try again.',
    es: 'La cuenta cambió desde que la viste, así que no se registró nada. Revísala e inténtalo de nuevo.',
  },
  entry_not_reversible: {
    en: 'Only a payment, an extra, waiting pay or a deduction can be reversed',
    es: 'Solo se puede anular un pago, un adicional, una espera o un descuento',
  },
  entry_reversed: { en: 'This entry is already reversed', es: 'Este movimiento ya fue anulado' },
  payee_only: {
    en: 'A service’s account is for the vehicle’s owner',
    es: 'La cuenta de un servicio es para el propietario del vehículo',
  },
  too_many_payments: {
    en: `Record ${LIMITS.pageRows} payments at a time at most`,
    es: `Registra máximo ${LIMITS.pageRows} pagos a la vez`,
  },
};
