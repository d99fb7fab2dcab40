import {isWebLink} from '../schemas/fields';

/** What a link in someone else's text or page may do: open a page, go to the phone or mail app, or nothing. */
export function linkKind(url: string): 'page' | 'contact' | 'refused' {
  if (isWebLink(url)) {
    return 'page';
  }
  return /^(tel|mailto):/i.test(url) ? 'contact' : 'refused';
}
