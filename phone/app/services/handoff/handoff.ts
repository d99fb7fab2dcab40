import Clipboard from '@react-native-clipboard/clipboard';
import {
  shareLink,
  shareMessage,
  shareText,
  shareUrl,
} from '@town-guide/core/places/share';
import {Linking, Platform} from 'react-native';
import Share, {Social} from 'react-native-share';
import type {Handoff} from './types';

const libraryTargets = {
  twitter: Social.Twitter,
  facebook: Social.Facebook,
} as const;

// `canOpenURL` says no for schemes that the manifest does not list, so these just open.
export const handoff: Handoff = {
  mapApp: Platform.OS === 'ios' ? 'apple' : 'google',
  open: url => Linking.openURL(url),
  dial: phone =>
    Linking.openURL(`tel:${phone}`).then(
      () => true,
      () => false,
    ),
  // The library has no LINE, and on iOS it opens a badly escaped link when the app is missing.
  shareTo: (app, item) =>
    app === 'line' || Platform.OS === 'ios'
      ? Linking.openURL(shareUrl(app, item))
      : Share.shareSingle({
          social: libraryTargets[app],
          message: shareText(item),
          url: shareLink(item),
        }),
  shareBySystem: item =>
    Share.open({
      subject: item.title,
      message: shareMessage(item),
      failOnCancel: false,
    }),
  copy: async text => Clipboard.setString(text),
};
