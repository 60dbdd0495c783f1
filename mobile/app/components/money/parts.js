import { centsOf } from '@freight/domain/money';
import { t } from '../../content';
import { formatMoney } from '../../content/format';
import { chartColors } from '../../design-system';

export const NO_FIGURES = { services: 0, paid: '0', owed: '0', overdue: '0', trucks: [] };

/** The parts of a bar, from its foot: `{name, color, value, label, figure}`. */
export function partsOf({ paid, owed, overdue }, currency) {
  const values = { paid, notYetDue: (centsOf(owed) - centsOf(overdue)) / 100, overdue };
  return Object.entries(values).map(([name, value]) => ({
    name,
    color: chartColors[name],
    value: Number(value),
    label: t(`money.parts.${name}`),
    figure: formatMoney(value, currency),
  }));
}

export const sizeOf = ({ paid, owed }) => Number(paid) + Number(owed);

export const inWords = (parts) =>
  parts
    .filter(({ value }) => value > 0)
    .map(({ label, figure }) => `${label} ${figure}`.replace(/ /g, '\u00a0'))
    .join(' · ');
