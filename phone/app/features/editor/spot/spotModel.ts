import {
  spotInputSchema,
  type Category,
  type Spot,
} from '@town-guide/core/schemas/spot';
import {englishDraft, englishInput, type EnglishDraft} from '../form/english';
import type {FormModel} from '../form/model';
import {
  positionDraft,
  positionInput,
  type PositionDraft,
} from '../position/positionDraft';
import type {PicturesDraft} from '../uploads/PicturesPanel';
import {momentDraft, momentInput, type MomentDraft} from './eventDraft';
import {
  scheduleDraft,
  scheduleInput,
  type ScheduleDraft,
} from './scheduleDraft';

const texts = [
  'name',
  'reading',
  'summary',
  'body',
  'address',
  'phone',
  'hours',
  'webUrl',
  'beaconId',
] as const;
type Texts = Record<(typeof texts)[number], string>;

const textsOf = (source: {[Field in keyof Texts]?: string | null} | null) =>
  Object.fromEntries(
    texts.map(field => [field, source?.[field] ?? '']),
  ) as Texts;

export type SpotDraft = Texts &
  PositionDraft &
  PicturesDraft &
  ScheduleDraft & {
    category: Category;
    eventStart: MomentDraft;
    eventEnd: MomentDraft;
    en: EnglishDraft;
  };

export const spotModel: FormModel<Spot, SpotDraft> = {
  schema: spotInputSchema,
  renamed: {imageUrls: 'pictures', eventEnd: 'eventEnd.day'},
  toDraft: (spot, {timeZone}) => ({
    ...textsOf(spot),
    ...positionDraft(spot),
    ...scheduleDraft(spot?.schedule),
    category: spot?.category ?? 'sightseeing',
    pictures: spot?.imageUrls ?? [],
    eventStart: momentDraft('eventStart', spot, timeZone),
    eventEnd: momentDraft('eventEnd', spot, timeZone),
    en: englishDraft(spot),
  }),
  toInput: (draft, reading) => ({
    ...textsOf(draft),
    ...positionInput(draft),
    reading: draft.reading.trim() || undefined,
    category: draft.category,
    schedule: scheduleInput(draft, reading),
    imageUrls: draft.pictures,
    eventStart: momentInput('eventStart', draft.eventStart, reading),
    eventEnd: momentInput('eventEnd', draft.eventEnd, reading),
    en: englishInput(draft.en),
  }),
};
