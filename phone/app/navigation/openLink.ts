import type {NavigationContainerRef} from '@react-navigation/native';
import {isWebLink} from '@town-guide/core/schemas/fields';
import {Linking} from 'react-native';
import type {StackRoutes} from '../config/routes';
import type {AppLink} from '../state/app';

/** The one place that turns a notice's, a push's or an alert's link into a screen. */
export function openLink(
  navigation: NavigationContainerRef<StackRoutes>,
  {linkType, linkId}: AppLink,
  isPublishedRally: (id: string) => Promise<boolean>,
) {
  const id = linkId ?? '';
  switch (linkType) {
    case 'spot':
      return navigation.navigate('Spot', {id});
    case 'course':
      return navigation.navigate('Course', {id});
    case 'notice':
      return navigation.navigate('Notice', {id});
    case 'pamphlet':
      return navigation.navigate('Pamphlet', {id});
    case 'coupon':
      return navigation.navigate('Redeem', {kind: 'coupon', id});
    case 'rally':
      return isPublishedRally(id).then(published =>
        published
          ? navigation.navigate('Tabs', {screen: 'Rally'}, {pop: true})
          : navigation.navigate('NotFound'),
      );
    case 'walk':
      return navigation.navigate('Walk', undefined, {pop: true});
    case 'url':
      return isWebLink(id) ? Linking.openURL(id) : undefined;
    case 'none':
      return navigation.navigate('Inbox', undefined, {pop: true});
  }
}
