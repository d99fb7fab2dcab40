import type {LinkingOptions} from '@react-navigation/native';
import type {StackRoutes} from '../config/routes';
import {settings} from '../config/settings';
import {stackScreens, tabScreens} from './screens';

const pathsOf = (screens: Record<string, {path: string}>) =>
  Object.fromEntries(
    Object.entries(screens).map(([name, {path}]) => [name, path]),
  );

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['townguide://', settings.serverUrl],
  config: {
    path: 'app',
    // So that Back from a link's screen leads into the guide.
    initialRouteName: 'Tabs',
    screens: {Tabs: {screens: pathsOf(tabScreens)}, ...pathsOf(stackScreens)},
  },
};
