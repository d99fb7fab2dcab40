import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {guardedLayout} from './ScreenGuard';
import {tabScreens} from './screens';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator();
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  return (
    <Tab.Navigator
      initialRouteName="Home"
      backBehavior="initialRoute"
      tabBar={tabBar}
      screenLayout={guardedLayout}
      screenOptions={{headerShown: false}}>
      {Object.entries(tabScreens).map(([name, {component}]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
