import { directionsTo } from '@freight/domain/stops';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/base';
import { t } from '../../content';
import { space } from '../../design-system';
import { call, navigateTo } from '../trips/contacts';

export function StopButtons({ stop, navigates, shipperPhone }) {
  const { town, site } = stop;
  const buttons = [
    navigates && {
      icon: Navigation,
      title: t('trips.navigate'),
      label: t('trips.navigateTo', { town }),
      onPress: navigateTo(directionsTo(stop)),
    },
    site?.contactPhone && {
      icon: Phone,
      title: t('stops.call'),
      label: t('stops.callContact', { name: site.contactName ?? site.name ?? town }),
      onPress: call(site.contactPhone),
    },
    shipperPhone && { icon: Phone, title: t('trips.callShipper'), onPress: call(shipperPhone) },
  ].filter(Boolean);
  if (buttons.length === 0) return null;
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.title} compact variant="secondary" style={styles.button} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  button: { flexGrow: 1 },
});
