import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { colors } from '../../design-system';

/** Fills its parent with the main action's colours. */
export function Gradient({ style = StyleSheet.absoluteFill, ...props }) {
  return (
    <LinearGradient
      colors={colors.mainGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={style}
      {...props}
    />
  );
}
