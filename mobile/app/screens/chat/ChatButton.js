import { useNavigation } from '@react-navigation/native';
import Headset from 'lucide-react-native/icons/headset';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, IconButton } from '../../components/base';
import { t } from '../../content';
import { selectUnreadCount } from '../../services/features/chat/selectors';

/** A header's way to support, with the count of unread replies. */
export function ChatButton({ serviceId }) {
  const navigation = useNavigation();
  return (
    <View>
      <IconButton
        icon={Headset}
        label={t('account.support')}
        onPress={() => navigation.navigate('Chat', { serviceId })}
      />
      <Badge count={useSelector(selectUnreadCount)} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
