import {pamphletInputSchema} from '@town-guide/core/schemas/pamphlet';
import {townDay} from '@town-guide/core/time/townTime';
import {editContent} from '../server/content/edit';
import {sendPush} from '../server/content/pushes';
import {saveItem} from '../server/content/save';
import {storeJson, storePdf} from '../server/media/files';
import {storePicture} from '../server/media/pictures';
import type {TownData} from '../server/townData';
import {sampleBaseMap} from './baseMap';
import {courseInput, sampleCourses} from './courses';
import {noticeInputs, pushInputs} from './news';
import {couponInputs, RALLY_ID, rallyInput} from './offers';
import {pamphletCover, pamphletPdf, pamphletTitle} from './pamphlet';
import {spotInputs} from './spots/spotInputs';
import {accessInfo, sampleTown, STAFF_PIN, TIME_ZONE} from './town';

const storeDrawing = async (mediaFolder: string, draw: () => string) =>
  (await storePicture(mediaFolder, Buffer.from(draw()))).url;

async function pamphletInput(mediaFolder: string) {
  const pdf = await pamphletPdf();
  return pamphletInputSchema.parse({
    title: pamphletTitle[0],
    coverUrl: await storeDrawing(mediaFolder, pamphletCover),
    pdfUrl: await storePdf(mediaFolder, pdf),
    sizeBytes: pdf.length,
    published: true,
    en: {title: pamphletTitle[1]},
  });
}

/** Stores the invented town, dated from `now`. Its ids are fixed, so a visitor's stamps outlast a restart. */
export async function loadSampleTown(
  {db, mediaFolder}: TownData,
  now = Date.now(),
) {
  const today = townDay(now, TIME_ZONE);
  const [pamphlet, baseMapUrl, spots, courses] = await Promise.all([
    pamphletInput(mediaFolder),
    storeJson(mediaFolder, sampleBaseMap()),
    spotInputs(today, draw => storeDrawing(mediaFolder, draw)),
    Promise.all(
      Object.entries(sampleCourses).map(async ([id, course]) => ({
        id,
        input: courseInput(
          course,
          await storeDrawing(mediaFolder, course.picture),
        ),
      })),
    ),
  ]);

  await editContent(db, async edit => {
    await edit.setTown(sampleTown(baseMapUrl));
    await edit.setAccessInfo(accessInfo);
    await edit.putMany(
      'spots',
      spots.map(({id, input}) => ({id, fields: input})),
    );
    for (const {id, input} of courses) {
      await saveItem(edit, 'courses', input, id);
    }
    await saveItem(edit, 'rallies', rallyInput(today), RALLY_ID);
    for (const {id, input} of couponInputs(today)) {
      await saveItem(edit, 'coupons', input, id);
    }
    await saveItem(edit, 'pamphlets', pamphlet, 'walkingGuide');
    for (const {id, input} of noticeInputs(today)) {
      await saveItem(edit, 'notices', input, id);
    }
  });
  // One edit each, so that they have an order.
  for (const push of pushInputs()) {
    await editContent(db, edit => sendPush(edit, push));
  }
  return {staffPin: STAFF_PIN};
}
