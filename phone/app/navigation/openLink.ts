import type {NavigationContainerRef} from '@react-navigation/native';
import {isWebLink, type ContentLink} from '@town-guide/core/schemas/fields';
import {Linking} from 'react-native';
import type {StackRoutes} from '../config/routes';

/** The one place that turns a notice's, a push's or an alert's link into a screen. */
export function openLink(
  navigation: NavigationContainerRef<StackRoutes>,
  {linkType, linkId}: ContentLink,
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
    case 'url':
      return isWebLink(id) ? Linking.openURL(id) : undefined;
    case 'none':
      return navigation.navigate('Inbox', undefined, {pop: true});
  }
}
