import type {Point} from '@town-guide/core/geo/distance';
import type {Spot} from '@town-guide/core/schemas/spot';
import {textIn, type Language} from '@town-guide/core/text/language';
import type {MapPin} from '../map/types';

export function spotPin(
  spot: Spot,
  {lat, lng}: Point,
  language: Language,
): MapPin {
  const name = textIn(language, spot, 'name');
  return {
    id: spot.id,
    at: {lat, lng},
    look: {kind: 'category', category: spot.category},
    label: name,
    caption: name,
  };
}
