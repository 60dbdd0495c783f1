// The ways to an owner's money from other screens. A hired driver sees none of them.
import { standingOf } from '@freight/domain/money';
import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useSelector } from 'react-redux';
import { IconButton, MenuRow, RowsCard } from '../../components/base';
import { t } from '../../content';
import { formatMoney } from '../../content/format';
import { sumsOwed } from '../../content/terms';
import { useUserId } from '../../hooks/useCore';
import { useToday } from '../../hooks/useToday';
import {
  selectEarnings,
  selectIsPayee,
  selectServiceAccount,
} from '../../services/features/money/selectors';

export function EarningsButton() {
  const navigation = useNavigation();
  if (!useSelector(selectIsPayee)) return null;
  return (
    <IconButton
      icon={Wallet}
      label={t('money.earnings')}
      onPress={() => navigation.navigate('Earnings')}
    />
  );
}

export function EarningsRow() {
  const navigation = useNavigation();
  const amount = sumsOwed(useSelector(selectEarnings));
  return (
    <MenuRow
      icon={Wallet}
      title={t('money.earnings')}
      subtitle={amount && t('money.amountOwed', { amount })}
      onPress={() => navigation.navigate('Earnings')}
    />
  );
}

function summaryOf(account, today) {
  const { balance, currency } = account;
  const standing = t(`labels.accountStanding.${standingOf(account, today)}`);
  if (Number(balance) === 0) return standing;
  return `${standing} · ${t('money.balance')} ${formatMoney(balance, currency)}`;
}

export function ServiceAccountRow({ trip }) {
  const navigation = useNavigation();
  const account = useSelector((state) => selectServiceAccount(state, trip.id));
  const today = useToday();
  if (trip.ownerId !== useUserId()) return null;
  return (
    <RowsCard>
      <MenuRow
        icon={Wallet}
        title={t('money.account')}
        subtitle={account && summaryOf(account, today)}
        onPress={() => navigation.navigate('ServiceAccount', { serviceId: trip.id }, { pop: true })}
      />
    </RowsCard>
  );
}
