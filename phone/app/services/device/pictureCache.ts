import {Image} from 'expo-image';
import {absoluteUrl} from '../../config/settings';

export const pictureCache = {
  /** One at a time, so that the screen's own requests are not crowded out. Says whether all arrived. */
  async keep(urls: string[], mayGoOn = () => true) {
    let complete = true;
    for (const url of urls) {
      if (!mayGoOn()) {
        return false;
      }
      complete = (await Image.prefetch(absoluteUrl(url), 'disk')) && complete;
    }
    return complete;
  },
};
