import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useState, type ComponentType} from 'react';
import type {StackRoutes} from '../config/routes';
import {WalkBar} from '../parts/course/WalkBar';
import {StampCelebration} from '../parts/stampMark/StampCelebration';
import {linkOpened} from '../state/app';
import {isPublished} from '../state/content/sync';
import {useAppDispatch, useAppSelector} from '../state/hooks';
import {colors} from '../styles/tokens';
import {OnlineContext} from '../ui/Picture';
import {ScreenBarContext} from '../ui/Screen';
import {linking} from './linking';
import {openLink} from './openLink';
import {guardedLayout} from './ScreenGuard';
import {stackScreens} from './screens';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator();
const walkBar = <WalkBar />;
const theme = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.white},
};

export function Navigation({launchUrl}: {launchUrl?: string}) {
  const dispatch = useAppDispatch();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [ready, setReady] = useState(false);
  const pendingLink = useAppSelector(state => state.app.pendingLink);
  const online = useAppSelector(state => state.app.online);

  useEffect(() => {
    if (ready && pendingLink) {
      dispatch(linkOpened());
      void openLink(navigation, pendingLink, id =>
        dispatch(isPublished('rallies', id)),
      );
    }
  }, [dispatch, navigation, pendingLink, ready]);

  return (
    <NavigationContainer
      ref={navigation}
      linking={
        launchUrl ? {...linking, getInitialURL: () => launchUrl} : linking
      }
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={() => setReady(true)}>
      <ScreenBarContext value={walkBar}>
        <OnlineContext value={online}>
          <Stack.Navigator
            screenLayout={guardedLayout}
            screenOptions={{headerShown: false}}>
            <Stack.Screen name="Tabs" component={Tabs} />
            {Object.entries(stackScreens).map(([name, {component}]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component as ComponentType}
              />
            ))}
          </Stack.Navigator>
        </OnlineContext>
      </ScreenBarContext>
      <StampCelebration />
    </NavigationContainer>
  );
}
