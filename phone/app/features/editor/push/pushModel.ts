import {pushInputSchema, type Push} from '@town-guide/core/schemas/push';
import {englishDraft, englishInput, type EnglishDraft} from '../form/english';
import type {LinkDraft} from '../form/LinkEntry';
import {readNumber, type FormModel} from '../form/model';
import {
  positionDraft,
  positionInput,
  type PositionDraft,
} from '../position/positionDraft';

export type PushDraft = LinkDraft &
  PositionDraft &
  Record<'title' | 'body' | 'topic' | 'area' | 'radiusM', string> & {
    fenced: boolean;
    en: EnglishDraft;
  };

export const pushModel: FormModel<Push, PushDraft> = {
  schema: pushInputSchema,
  renamed: {
    'geofence.lat': 'lat',
    'geofence.lng': 'lng',
    'geofence.radiusM': 'radiusM',
  },
  toDraft: (_, town) => ({
    title: '',
    body: '',
    linkType: 'none',
    linkId: '',
    topic: '',
    area: '',
    fenced: false,
    ...positionDraft(town.center),
    radiusM: '500',
    en: englishDraft(null),
  }),
  toInput: ({fenced, lat, lng, radiusM, en, ...same}, reading) => ({
    ...same,
    geofence: fenced
      ? {
          ...positionInput({lat, lng}),
          radiusM: readNumber('radiusM', radiusM, reading, 'wholeNumber'),
        }
      : null,
    en: englishInput(en),
  }),
};
