import {createRequire} from 'node:module';
import {buffer} from 'node:stream/consumers';
import {measureRoute} from '@town-guide/core/course/measure';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import {cape} from './art/seaScenes';
import {dusk, INDIGO, INK, PAPER, VERMILION} from './art/palettes';
import {routeOf, sampleCourses, type SampleCourse} from './courses';
import type {Bilingual} from './spots/sampleSpot';
import {sampleSpots} from './spots/spotInputs';
import {motto, sampleNote} from './town';

export const pamphletTitle: Bilingual = [
  '凪ノ浦 まち歩き帖',
  'Walking Naginoura',
];
export const pamphletCover = () => cape(dusk);

/** A5, in points. */
const [PAGE_WIDTH, PAGE_HEIGHT] = [420, 595];
const MARGIN = 34;
/** Embedded, since neither the server nor the reader need have a Japanese font. */
const JAPANESE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/kosugi-maru/400Regular/KosugiMaru_400Regular.ttf',
);

type Pdf = PDFKit.PDFDocument;

async function startPage(pdf: Pdf, draw: () => string, pictureHeight: number) {
  const jpeg = await sharp(Buffer.from(draw()))
    .resize(PAGE_WIDTH * 2.5, pictureHeight * 2.5)
    .jpeg({quality: 85})
    .toBuffer();
  pdf.addPage({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    margins: {top: 0, bottom: 0, left: MARGIN, right: MARGIN},
  });
  pdf
    .rect(0, 0, PAGE_WIDTH, PAGE_HEIGHT)
    .fill(PAPER)
    .image(jpeg, 0, 0, {width: PAGE_WIDTH});
  pdf.y = pictureHeight + 24;
}

function write(pdf: Pdf, [ja, en]: Bilingual, size: number, color = INK) {
  pdf.fillColor(color).font(JAPANESE).fontSize(size).text(ja, {lineGap: 4});
  pdf
    .font('Times-Italic')
    .fontSize(Math.max(10, size * 0.62))
    .text(en)
    .moveDown(0.8);
}

async function addCourse(pdf: Pdf, course: SampleCourse) {
  const {distanceKm} = measureRoute(routeOf(course));
  await startPage(pdf, course.picture, 264);
  write(pdf, course.name, 20, INDIGO);
  pdf
    .fillColor(VERMILION)
    .font('Helvetica-Bold')
    .fontSize(11)
    .text(`${distanceKm.toFixed(1)} km  /  ${course.minutes} min`)
    .moveDown(0.6);
  write(pdf, course.body, 10);
  const top = pdf.y + 4;
  course.stops.forEach((id, index) => {
    const [ja, en] = sampleSpots[id].name;
    const [x, y] = [
      MARGIN + Math.floor(index / 5) * 180,
      top + (index % 5) * 29,
    ];
    pdf.circle(x + 9, y + 9, 9).fill(INDIGO);
    pdf
      .fillColor(PAPER)
      .font('Helvetica-Bold')
      .fontSize(9)
      .text(`${index + 1}`, x, y + 6, {width: 18, align: 'center'});
    pdf
      .fillColor(INK)
      .font(JAPANESE)
      .fontSize(10)
      .text(ja, x + 25, y - 1);
    pdf
      .font('Times-Italic')
      .fontSize(9)
      .text(en, x + 25, y + 12);
  });
}

/** A cover, and a page for each course. */
export async function pamphletPdf() {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    lang: 'ja',
    info: {Title: pamphletTitle[0]},
  });
  await startPage(pdf, pamphletCover, 390);
  write(pdf, pamphletTitle, 32, INDIGO);
  write(pdf, motto, 14);
  pdf.y = PAGE_HEIGHT - 52;
  write(pdf, sampleNote, 8);
  for (const course of Object.values(sampleCourses)) {
    await addCourse(pdf, course);
  }
  pdf.end();
  return buffer(pdf);
}
