import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { RunningTripBar } from '../screens/tracking/RunningTripBar';
import { screenLayout } from './screenLayout';
import { TAB_SCREENS } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={(props) => (
        <>
          <RunningTripBar navigation={props.navigation} />
          <TabBar {...props} />
        </>
      )}
    >
      {Object.entries(TAB_SCREENS).map(([name, component]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
