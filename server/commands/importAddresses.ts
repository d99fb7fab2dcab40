import {storeAddresses} from '../geocode/addressTable';
import {readAddresses} from '../geocode/readAddresses';
import {toProblems} from '../import/problems';
import {withTownData} from '../townData';
import {counted, printProblems, readImportFile} from './importFile';

export async function importAddressesCommand(fileName: string) {
  const {entries, doubts} = await readAddresses(await readImportFile(fileName));
  await withTownData(({db}) => storeAddresses(db, entries));
  printProblems(toProblems(doubts, 'en'));
  console.log(
    `The address table now has ${counted(entries.length, 'address', 'addresses')}.`,
  );
}
