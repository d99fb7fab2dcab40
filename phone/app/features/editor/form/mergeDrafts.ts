import {isSame} from './model';

type Fields = Record<string, unknown>;

/**
 * Another editor's save, with this editor's changes on top. `clashes` names the
 * fields that both changed, where this editor's value stands.
 */
export function mergeDrafts<Draft extends Fields>(
  opened: Draft,
  mine: Draft,
  theirs: Draft,
) {
  const clashes: string[] = [];

  function merge(base: Fields, own: Fields, other: Fields, prefix: string) {
    const merged = {...other};
    for (const [field, value] of Object.entries(own)) {
      if (field === 'en') {
        merged.en = merge(
          base.en as Fields,
          value as Fields,
          other.en as Fields,
          'en.',
        );
      } else if (!isSame(value, base[field])) {
        merged[field] = value;
        if (
          !isSame(other[field], base[field]) &&
          !isSame(other[field], value)
        ) {
          clashes.push(prefix + field);
        }
      }
    }
    return merged;
  }

  return {draft: merge(opened, mine, theirs, '') as Draft, clashes};
}
