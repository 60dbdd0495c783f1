import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import { RunningTripBar } from '../screens/tracking/RunningTripBar';
import { selectUnreadCount } from '../services/features/chat/selectors';
import { screenLayout } from './screenLayout';
import { TAB_SCREENS } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function Tabs() {
  const unreadCount = useSelector(selectUnreadCount);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={(props) => (
        <>
          <RunningTripBar navigation={props.navigation} />
          <TabBar {...props} badges={{ Account: unreadCount }} />
        </>
      )}
    >
      {Object.entries(TAB_SCREENS).map(([name, component]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
