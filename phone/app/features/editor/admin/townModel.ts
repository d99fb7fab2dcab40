import {townSettingsSchema} from '@town-guide/core/schemas/editorApi';
import type {Town} from '@town-guide/core/schemas/town';
import {englishDraft, englishInput} from '../form/english';
import {readNumber, type FormModel} from '../form/model';
import {positionDraft, positionInput} from '../position/positionDraft';

const labelDrafts = (labels: Town['areas']) =>
  labels.map(label => ({name: label.name, en: englishDraft(label)}));
const labelInputs = (drafts: ReturnType<typeof labelDrafts>) =>
  drafts.map(({name, en}) => ({name, en: englishInput(en)}));

const draftOf = (town: Town) => ({
  name: town.name,
  timeZone: town.timeZone,
  ...positionDraft(town.center),
  radiusKm: String(town.radiusKm),
  websiteUrl: town.websiteUrl ?? '',
  areas: labelDrafts(town.areas),
  topics: labelDrafts(town.topics),
  dataCredit: town.dataCredit,
  en: englishDraft(town),
});
export type TownDraft = ReturnType<typeof draftOf>;

export const townModel: FormModel<Town, TownDraft> = {
  schema: townSettingsSchema,
  renamed: {'center.lat': 'lat', 'center.lng': 'lng'},
  toDraft: (stored, town) => draftOf(stored ?? town),
  toInput: ({lat, lng, ...draft}, reading) => ({
    ...draft,
    timeZone: draft.timeZone.trim(),
    center: (lat + lng).trim() ? positionInput({lat, lng}) : null,
    radiusKm: readNumber('radiusKm', draft.radiusKm, reading),
    areas: labelInputs(draft.areas),
    topics: labelInputs(draft.topics),
    en: englishInput(draft.en),
  }),
};
