import { useNavigation } from '@react-navigation/native';
import { destinationOf, originOf } from '@freight/domain/distance';
import Headset from 'lucide-react-native/icons/headset';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet } from 'react-native';
import { Button, MenuRow, RowsCard, Section } from '../../components/base';
import { toast } from '../../components/feedback';
import { t } from '../../content';
import { formatPhone } from '../../content/format';
import { links } from '../../device/links';
import { useRegion } from '../../hooks/useCore';

async function handOver(opening) {
  if (!(await opening)) toast(t('trips.noApp'), { tone: 'error' });
}

const call = (phone) => () => handOver(links.call(phone));

/** What a driver needs in the cab: directions to the next stop, and the shipper. */
export function RoadButtons({ trip: { status, offer }, isDriver }) {
  const [town, point] = ['loading', 'in_transit'].includes(status)
    ? [offer.destCity, destinationOf(offer)]
    : [offer.originCity, originOf(offer)];
  const look = { compact: true, variant: 'secondary', style: styles.button };
  return (
    <>
      {isDriver && (
        <Button
          {...look}
          icon={Navigation}
          title={t('trips.navigate')}
          label={t('trips.navigateTo', { town })}
          onPress={() => handOver(links.navigateTo(point))}
        />
      )}
      <Button
        {...look}
        icon={Phone}
        title={t('trips.callShipper')}
        onPress={call(offer.shipperPhone)}
      />
    </>
  );
}

export function SupportContacts({ serviceId }) {
  const navigation = useNavigation();
  const { supportPhone } = useRegion();
  return (
    <Section title={t('trips.support')}>
      <RowsCard>
        <MenuRow
          icon={MessageCircle}
          title={t('trips.chatSupport')}
          subtitle={t('trips.chatSupportHelp')}
          onPress={() => navigation.navigate('Chat', { serviceId })}
        />
        {supportPhone && (
          <MenuRow
            icon={Headset}
            title={t('trips.callSupport')}
            subtitle={formatPhone(supportPhone)}
            onPress={call(supportPhone)}
          />
        )}
      </RowsCard>
    </Section>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
