import { setStringAsync } from 'expo-clipboard';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Screen } from '../../components/base';
import { BenefitCard } from '../../components/benefits/BenefitCard';
import { RedeemSheet } from '../../components/benefits/RedeemSheet';
import { CardList, toast } from '../../components/feedback';
import { t } from '../../content';
import { noting } from '../../device/errorLog';
import { useRefresher } from '../../hooks/useRefresher';
import { useToday } from '../../hooks/useToday';
import { selectBenefits } from '../../services/features/accounts/selectors';

async function copy(code) {
  const copied = await setStringAsync(code).catch(noting('clipboard', false));
  if (copied) toast(t('benefits.copied'));
  else toast(t('benefits.notCopied'), { tone: 'error' });
}

export function BenefitsScreen() {
  const today = useToday();
  const benefits = useSelector((state) => selectBenefits(state, today));
  const load = useRefresher('benefits');
  const [sheet, setSheet] = useState(null);
  return (
    <Screen title={t('common.tabs.Benefits')} scroll={false}>
      <CardList
        load={load}
        empty={{ icon: BadgePercent, title: t('benefits.empty'), message: t('benefits.emptyHelp') }}
        data={benefits}
        renderItem={({ item: benefit }) => (
          <BenefitCard benefit={benefit} onPress={() => setSheet({ benefit, visible: true })} />
        )}
      />
      {sheet && (
        <RedeemSheet
          {...sheet}
          onCopy={() => copy(sheet.benefit.code)}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      )}
    </Screen>
  );
}
