import type {Kind} from '@town-guide/core/schemas/content';
import type {IconName} from '../../../ui/Icon';

export const kindIcons: Record<Kind, IconName> = {
  spots: 'location-outline',
  courses: 'walk-outline',
  rallies: 'ribbon-outline',
  coupons: 'ticket-outline',
  pamphlets: 'book-outline',
  notices: 'megaphone-outline',
};
