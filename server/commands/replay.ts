import {readDegrees, splitPosition} from '@town-guide/core/geo/writtenPosition';
import {point} from '@town-guide/core/schemas/fields';
import {replayTrace} from '@town-guide/core/stamps/replay';
import {quote} from '../import/problems';
import {readTrace} from '../replay/readTrace';
import {readImportFile} from './importFile';

/** Times from here on are dates, and the answer counts from the first of them. */
const A_YEAR_MS = 365 * 86_400_000;

function readSpot(written: string) {
  const [lat, lng] = splitPosition(written)?.map(readDegrees) ?? [];
  const spot = point.safeParse({lat, lng}).data;
  if (!spot) {
    throw new Error(
      `--spot takes LAT,LNG, such as 34.8671,138.3197, not ${quote(written)}`,
    );
  }
  return spot;
}

export async function stampedAtSeconds(bytes: Buffer, writtenSpot: string) {
  const spot = readSpot(writtenSpot);
  const trace = await readTrace(bytes);
  const time = replayTrace(trace, spot);
  const first = trace.find(fix => Number.isFinite(fix.time))?.time ?? 0;
  return time === null ? null : (time - (first > A_YEAR_MS ? first : 0)) / 1000;
}

export async function replay(file: string, {spot}: {spot: string}) {
  const seconds = await stampedAtSeconds(await readImportFile(file), spot);
  console.log(JSON.stringify({stampedAtSeconds: seconds}));
}
