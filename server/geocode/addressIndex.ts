import type {Point} from '@town-guide/core/geo/distance';
import type {
  GeocodeMatch,
  GeocodePrecision,
} from '@town-guide/core/schemas/geocode';
import {parseAddress, type Address} from './parseAddress';

/** `address` runs from the district down; `city` is there when the table names it. */
export type AddressEntry = Point & {address: string; city?: string};

/** Entries by their numbers: "" for the district itself, "4丁", "4丁-6" or "1366". */
type District = Map<string, AddressEntry>;

export type AddressIndex = {
  districts: Map<string, District>;
  cities: Set<string>;
};

const PREFECTURE = /^(?:東京都|北海道|京都府|大阪府|.{2,3}県)/;
const ENDS_A_NAME = /^(?:$|大?字|[甲乙丙丁]$|地[内先]|[^\p{L}])/u;

const districtKey = (name: string) => name.replace(/大?字/g, '');

const numbersKey = (numbers: number[], chome: boolean) =>
  numbers
    .map((number, at) => (chome && at === 0 ? `${number}丁` : number))
    .join('-');

/** Where a district's name may begin: after a prefecture, a city, a ward, or a town that has no city above it. */
function startsOf(place: string) {
  const start = PREFECTURE.exec(place)?.[0].length ?? 0;
  const ends = (suffix: RegExp) =>
    [...place.matchAll(suffix)]
      .map(({index}) => index + 1)
      .filter(end => end > start + 1);
  const cities = ends(/[市区]/g);
  return [
    start,
    ...(cities.length > 0 && !place.includes('郡')
      ? cities
      : [...cities, ...ends(/[町村]/g).slice(0, 2)]),
  ];
}

export function indexAddresses(entries: AddressEntry[]): AddressIndex {
  const districts = new Map<string, District>();
  const cities = new Set<string>();
  for (const entry of entries) {
    const {place, numbers, firstIs} = parseAddress(entry.address);
    const name = districtKey(place);
    const district = districts.get(name) ?? new Map<string, AddressEntry>();
    const key = numbersKey(
      numbers,
      firstIs ? firstIs === 'chome' : numbers.length > 2,
    );
    if (
      (district.get(key)?.address.length ?? Infinity) > entry.address.length
    ) {
      district.set(key, entry);
    }
    districts.set(name, district);
    if (entry.city) {
      cities.add(parseAddress(entry.city).place);
    }
  }
  return {districts, cities};
}

/** The longest known name, preferring one that is whole over one that only begins what is written. */
function findDistrict({districts}: AddressIndex, place: string) {
  const found = startsOf(place).flatMap(start => {
    const above = place.slice(0, start).replace(PREFECTURE, '');
    if (above && districts.has(districtKey(above))) {
      return [];
    }
    for (let end = place.length; end > start; end--) {
      const name = place.slice(start, end);
      const district = districts.get(districtKey(name));
      const rest = place.slice(end);
      // 焼津 is a district, but not in 焼津市.
      if (district && !/^[市郡区](?!場)/.test(rest)) {
        return {
          district,
          name,
          above,
          whole: ENDS_A_NAME.test(rest),
          last: !rest,
        };
      }
    }
    return [];
  });
  return found.sort(
    (a, b) =>
      Number(b.whole) - Number(a.whole) || b.name.length - a.name.length,
  )[0];
}

function findEntry(district: District, {numbers, firstIs}: Address) {
  const readings = firstIs ? [firstIs === 'chome'] : [true, false];
  for (const chome of readings) {
    for (let depth = Math.min(numbers.length, 4); depth > 0; depth--) {
      const entry = district.get(numbersKey(numbers.slice(0, depth), chome));
      if (entry) {
        const levels = ['district', 'block', 'building'] as const;
        return {
          entry,
          precision: levels[Math.min(depth - Number(chome), 2)] ?? 'district',
        };
      }
    }
  }
  return null;
}

function middleOf(district: District, name: string): AddressEntry {
  const entries = [...district.values()];
  const mean = (axis: keyof Point) =>
    Number(
      (
        entries.reduce((sum, entry) => sum + entry[axis], 0) / entries.length
      ).toFixed(6),
    );
  return {address: name, lat: mean('lat'), lng: mean('lng')};
}

/** `townName` tells an address in another city from one here, when the table does not. */
export function geocode(
  index: AddressIndex,
  typed: string,
  townName = '',
): GeocodeMatch | null {
  const address = parseAddress(typed);
  const found = findDistrict(index, address.place);
  if (!found) {
    return null;
  }
  const {district, name, above, whole, last} = found;
  const cities = [
    ...index.cities,
    ...(/[市区町村]$/.test(townName) ? [parseAddress(townName).place] : []),
  ];
  const elsewhere =
    above &&
    cities.length > 0 &&
    !cities.some(city => above.includes(city) || city.includes(above));
  const numbered = last ? findEntry(district, address) : null;
  const own = district.get('');
  const sure =
    whole && !elsewhere && (numbered || (own && address.firstIs !== 'chome'));
  const precision: GeocodePrecision = sure
    ? (numbered?.precision ?? 'district')
    : 'guess';
  const {
    lat,
    lng,
    address: matched,
  } = numbered?.entry ?? own ?? middleOf(district, name);
  return {
    lat,
    lng,
    matched,
    precision,
    exactEnoughForStamp: precision === 'building',
  };
}
