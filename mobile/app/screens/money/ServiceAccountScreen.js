import { statementOf } from '@freight/domain/text/statement';
import Route from 'lucide-react-native/icons/route';
import SearchX from 'lucide-react-native/icons/search-x';
import Wallet from 'lucide-react-native/icons/wallet';
import { useSelector } from 'react-redux';
import { Button, Screen, Section } from '../../components/base';
import { EmptyState, ErrorState, Notice, SkeletonCards } from '../../components/feedback';
import { BalanceCard } from '../../components/money/AccountCard';
import { Lines } from '../../components/money/Lines';
import { t } from '../../content';
import { currentFormat, formatDate, formatMoney } from '../../content/format';
import { loadName } from '../../content/terms';
import { Text } from '../../design-system';
import { useAction } from '../../hooks/useAction';
import { useCommands } from '../../hooks/useCore';
import { useFetchInView } from '../../hooks/useFetchInView';
import { useToday } from '../../hooks/useToday';
import { selectServiceAccount } from '../../services/features/money/selectors';
import { ChatButton } from '../chat/ChatButton';

function Statement({ account, navigation }) {
  const { id: serviceId, balance, unpaidAdvance } = account;
  const today = useToday();
  const money = (amount) => formatMoney(amount, account.currency);
  const { charges, payments } = statementOf(account, currentFormat());
  function ask({ name, figure, createdAt }) {
    const opening = t('money.question', { name, figure, date: formatDate(createdAt) });
    navigation.navigate('Chat', { serviceId, opening });
  }

  return (
    <>
      <BalanceCard account={account} today={today} />
      {Number(unpaidAdvance) > 0 && (
        <Notice message={t('money.advanceDue', { amount: money(unpaidAdvance) })} />
      )}
      {Number(balance) < 0 && (
        <Notice tone="warning" message={t('money.overpaidHelp', { amount: money(-balance) })} />
      )}
      <Section title={t('money.charges')}>
        <Lines
          lines={charges}
          sum={{ name: t('money.total'), figure: money(account.total) }}
          onAsk={ask}
        />
      </Section>
      <Section title={t('money.payments')}>
        {payments.length > 0 ? (
          <Lines
            lines={payments}
            sum={{ name: t('money.paid'), figure: money(account.paid) }}
            onAsk={ask}
          />
        ) : (
          <Text color="secondaryText">{t('money.noPayments')}</Text>
        )}
      </Section>
      <Text variant="caption" color="secondaryText">
        {t('money.askHelp')}
      </Text>
      <Button
        variant="secondary"
        icon={Route}
        title={t('money.seeService')}
        onPress={() => navigation.navigate('TripDetail', { serviceId }, { pop: true })}
      />
    </>
  );
}

function NoStatement({ account, fetch, reload }) {
  if (account) {
    return (
      <EmptyState icon={Wallet} title={t('money.unopened')} message={t('money.unopenedHelp')} />
    );
  }
  if (fetch === 'pending') return <SkeletonCards count={2} />;
  if (fetch === 'failed') return <ErrorState onRetry={reload} />;
  return <EmptyState icon={SearchX} title={t('money.missing')} />;
}

export function ServiceAccountScreen({ navigation, route }) {
  const { serviceId } = route.params;
  const account = useSelector((state) => selectServiceAccount(state, serviceId));
  const fetching = useFetchInView(useCommands().money.reloadAccount, serviceId, 'money/reload');
  const [refresh, refreshing] = useAction(fetching.reload);
  return (
    <Screen
      title={t('money.account')}
      subtitle={account && loadName(account.service)}
      action={<ChatButton serviceId={serviceId} />}
      refreshing={refreshing}
      onRefresh={refresh}
      onBack={navigation.goBack}
    >
      {account?.isOpen ? (
        <Statement account={account} navigation={navigation} />
      ) : (
        <NoStatement account={account} {...fetching} />
      )}
    </Screen>
  );
}
