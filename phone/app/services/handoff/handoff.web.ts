import {
  shareLink,
  shareText,
  shareUrl,
  type Shareable,
} from '@town-guide/core/places/share';
import {Linking} from 'react-native';
import type {Handoff} from './types';

async function shareBySystem(item: Shareable) {
  try {
    await navigator.share({
      title: item.title,
      text: shareText(item),
      url: shareLink(item),
    });
  } catch (error) {
    const cancelled =
      error instanceof DOMException && error.name === 'AbortError';
    if (!cancelled) {
      throw error;
    }
  }
}

export const handoff: Handoff = {
  mapApp: /iPhone|iPad/.test(navigator.userAgent) ? 'apple' : 'google',
  open: url => Linking.openURL(url),
  // A browser never says whether anything took the call, so only a phone's is trusted.
  async dial(phone) {
    await Linking.openURL(`tel:${phone}`);
    return /iPhone|Android.*Mobile/.test(navigator.userAgent);
  },
  shareTo: (app, item) => Linking.openURL(shareUrl(app, item)),
  shareBySystem: 'share' in navigator ? shareBySystem : null,
  copy: async text => navigator.clipboard.writeText(text),
};
