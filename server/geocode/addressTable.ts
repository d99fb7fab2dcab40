import type {GeocodeAnswer} from '@town-guide/core/schemas/geocode';
import {editContent} from '../content/edit';
import {readDocument, readTown} from '../content/read';
import type {Database} from '../database/database';
import {geocode, indexAddresses, type AddressEntry} from './addressIndex';

const DOCUMENT = 'addresses';

/** Replaces the whole table. */
export const storeAddresses = (db: Database, entries: AddressEntry[]) =>
  editContent(db, edit => edit.setDocument(DOCUMENT, entries));

/** Keeps the table's index until the table is replaced, by this process or another. */
export function geocoderFor({read}: Database) {
  let loaded = {revision: 0, tableSize: 0, index: indexAddresses([])};
  return async (address: string): Promise<GeocodeAnswer> => {
    const {revision = 0} =
      (await read
        .selectFrom('documents')
        .select('revision')
        .where('name', '=', DOCUMENT)
        .executeTakeFirst()) ?? {};
    if (revision !== loaded.revision) {
      const entries =
        (await readDocument<AddressEntry[]>(read, DOCUMENT)) ?? [];
      loaded = {
        revision,
        tableSize: entries.length,
        index: indexAddresses(entries),
      };
    }
    const {name} = await readTown(read);
    return {
      match: geocode(loaded.index, address, name),
      tableSize: loaded.tableSize,
    };
  };
}
