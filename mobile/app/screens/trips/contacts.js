import { useNavigation } from '@react-navigation/native';
import Headset from 'lucide-react-native/icons/headset';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { MenuRow, RowsCard, Section } from '../../components/base';
import { toast } from '../../components/feedback';
import { t } from '../../content';
import { formatPhone } from '../../content/format';
import { links } from '../../device/links';
import { useRegion } from '../../hooks/useCore';

async function handOver(opening) {
  if (!(await opening)) toast(t('trips.noApp'), { tone: 'error' });
}

export const call = (phone) => () => handOver(links.call(phone));
export const navigateTo = (place) => () => handOver(links.navigateTo(place));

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
