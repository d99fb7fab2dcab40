import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../config/routes';
import {Panel} from '../../../ui/Card';
import {EnglishPanel} from '../form/EnglishPanel';
import {FormScreen} from '../form/FormScreen';
import {fewLines, linkKeyboard, TextEntry, verbatim} from '../form/TextEntry';
import {usePlainSave} from '../form/usePlainSave';
import {PositionEntry} from '../position/PositionEntry';
import {LabelsPanel} from './LabelsPanel';
import {townModel, type TownDraft} from './townModel';

const PATH = '/editor/town';

function TownFields() {
  const {t} = useTranslation();
  const {control} = useFormContext<TownDraft>();
  const labels = {
    name: t('editorAdmin.town.name'),
    dataCredit: t('editorAdmin.town.credit'),
  };
  return (
    <>
      <Panel>
        <TextEntry control={control} name="name" label={labels.name} />
        <TextEntry
          control={control}
          name="websiteUrl"
          label={t('editorAdmin.town.website')}
          {...linkKeyboard}
        />
        <TextEntry
          control={control}
          name="timeZone"
          label={t('editorAdmin.town.zone')}
          hint={t('editorAdmin.town.zoneHint')}
          {...verbatim}
        />
        <TextEntry
          control={control}
          name="dataCredit"
          label={labels.dataCredit}
          hint={t('editorAdmin.town.creditHint')}
          {...fewLines}
        />
      </Panel>
      <Panel title={t('editorAdmin.town.centre')}>
        <PositionEntry withinTown={false} />
        <TextEntry
          control={control}
          name="radiusKm"
          label={t('editorAdmin.town.radius')}
          hint={t('editorAdmin.town.radiusHint')}
          inputMode="decimal"
        />
      </Panel>
      <LabelsPanel name="areas" />
      <LabelsPanel name="topics" />
      <EnglishPanel labels={labels} />
    </>
  );
}

export function TownScreen({navigation}: ScreenProps<'EditorTown'>) {
  const {t} = useTranslation();
  return (
    <FormScreen
      title={t('editorAdmin.town.title')}
      model={townModel}
      path={PATH}
      buttons={usePlainSave(PATH)}
      onSaved={() => navigation.popTo('Editor')}>
      <TownFields />
    </FormScreen>
  );
}
