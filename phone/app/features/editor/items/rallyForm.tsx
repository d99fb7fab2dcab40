import {rallyInputSchema, type Rally} from '@town-guide/core/schemas/rally';
import {canBeStamped} from '@town-guide/core/stamps/canBeStamped';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Panel} from '../../../ui/Card';
import {englishDraft, englishInput} from '../form/english';
import {EnglishPanel} from '../form/EnglishPanel';
import {HeadingEntry} from '../form/HeadingEntry';
import {readDay, readNumber, today, type FormModel} from '../form/model';
import {SpotsEntry} from '../form/SpotsEntry';
import {TextEntry} from '../form/TextEntry';
import {PeriodEntry} from './PeriodEntry';
import {pinDraft, pinInput} from './pin';
import {PinPanel} from './PinPanel';
import type {Town} from '@town-guide/core/schemas/town';

const toDraft = (rally: Rally | null, town: Town) => ({
  name: rally?.name ?? '',
  prizeName: rally?.prizeName ?? '',
  startDate: rally?.startDate ?? today(town),
  endDate: rally?.endDate ?? '',
  spotIds: rally?.spotIds ?? [],
  requiredStamps: String(rally?.requiredStamps ?? ''),
  en: englishDraft(rally),
  ...pinDraft(rally),
});
type RallyDraft = ReturnType<typeof toDraft>;

export const rallyModel: FormModel<Rally, RallyDraft> = {
  schema: rallyInputSchema,
  toDraft,
  toInput: (draft, reading) => ({
    ...draft,
    startDate: readDay('startDate', draft.startDate, reading),
    endDate: readDay('endDate', draft.endDate, reading),
    requiredStamps: readNumber(
      'requiredStamps',
      draft.requiredStamps,
      reading,
      'wholeNumber',
    ),
    staffPin: pinInput(draft, reading),
    en: englishInput(draft.en),
  }),
};

export function RallyFields() {
  const {t} = useTranslation();
  const {control} = useFormContext<RallyDraft>();
  const labels = {
    name: t('editorForm.name'),
    prizeName: t('editorForm.rally.prize'),
  };
  return (
    <>
      <Panel>
        <HeadingEntry name="name" />
        <TextEntry
          control={control}
          name="prizeName"
          required
          label={labels.prizeName}
        />
        <PeriodEntry control={control} first="startDate" last="endDate" />
      </Panel>
      <Panel title={t('editorForm.rally.spots')}>
        <SpotsEntry
          control={control}
          name="spotIds"
          label={t('editorForm.rally.spots')}
          objection={spot =>
            canBeStamped(spot) ? undefined : t('editorForm.rally.unstampable')
          }
        />
        <TextEntry
          control={control}
          name="requiredStamps"
          required
          label={t('editorForm.rally.required')}
          hint={t('editorForm.rally.requiredHint')}
          inputMode="numeric"
        />
      </Panel>
      <PinPanel />
      <EnglishPanel labels={labels} />
    </>
  );
}
