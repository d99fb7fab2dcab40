import {categories} from '@town-guide/core/schemas/spot';
import type {ScreenProps} from '../../config/routes';
import {GoneScreen} from '../../parts/GoneScreen';
import {PlaceBrowser} from './PlaceBrowser';

export function CategoryScreen({route}: ScreenProps<'Category'>) {
  // A link can name anything.
  const category = categories.find(known => known === route.params.category);
  return category ? (
    <PlaceBrowser key={category} entrance={category} />
  ) : (
    <GoneScreen />
  );
}
