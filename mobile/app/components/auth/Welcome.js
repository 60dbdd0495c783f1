import Headset from 'lucide-react-native/icons/headset';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Route from 'lucide-react-native/icons/route';
import { Image, StyleSheet, View } from 'react-native';
import logo from '../../../assets/splash.png';
import { t } from '../../content';
import { space, Text } from '../../design-system';
import { IconTile } from '../base';

const PITCH = { offers: PackageSearch, tracking: Route, support: Headset };

export const Logo = ({ size = 56 }) => (
  <Image aria-hidden source={logo} style={{ width: size, height: size }} />
);

export function Welcome() {
  return (
    <View style={styles.welcome}>
      <View style={styles.row}>
        <Logo />
        <Text variant="heading" style={styles.text}>
          {t('common.appName')}
        </Text>
      </View>
      <Text role="heading" variant="figure">
        {t('auth.headline')}
      </Text>
      <View style={styles.pitch}>
        {Object.entries(PITCH).map(([name, icon]) => (
          <View key={name} style={styles.row}>
            <IconTile icon={icon} size={36} />
            <Text color="secondaryText" style={styles.text}>
              {t(`auth.pitch.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'center', gap: space.lg, paddingVertical: space.md },
  pitch: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
});
