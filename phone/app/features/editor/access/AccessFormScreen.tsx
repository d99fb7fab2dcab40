import {
  accessInfoInputSchema,
  type AccessInfo,
} from '@town-guide/core/schemas/accessInfo';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ScreenProps} from '../../../config/routes';
import {Panel} from '../../../ui/Card';
import {englishDraft, englishInput, type EnglishDraft} from '../form/english';
import {EnglishPanel} from '../form/EnglishPanel';
import {FormScreen} from '../form/FormScreen';
import type {FormModel} from '../form/model';
import {TextEntry} from '../form/TextEntry';
import {usePlainSave} from '../form/usePlainSave';

const PATH = '/editor/access';

type AccessDraft = {body: string; en: EnglishDraft};

const model: FormModel<AccessInfo, AccessDraft> = {
  schema: accessInfoInputSchema,
  toDraft: access => ({body: access?.body ?? '', en: englishDraft(access)}),
  // Null says that there was none, so that a first save by someone else is not overwritten.
  toInput: ({body, en}, {stored}) => ({
    body,
    en: englishInput(en),
    updatedAt: stored?.updatedAt ?? null,
  }),
};

function AccessFields() {
  const {t} = useTranslation();
  const {control} = useFormContext<AccessDraft>();
  const label = t('editorForm.access.body');
  return (
    <>
      <Panel>
        <TextEntry
          control={control}
          name="body"
          label={label}
          hint={t('editorForm.access.hint')}
          placeholder={t('editorForm.access.example')}
          multiline
          style={styles.tall}
        />
      </Panel>
      <EnglishPanel labels={{body: label}} />
    </>
  );
}

export function AccessFormScreen({navigation}: ScreenProps<'EditorAccess'>) {
  const {t} = useTranslation();
  return (
    <FormScreen
      title={t('editorForm.access.title')}
      model={model}
      path={PATH}
      buttons={usePlainSave(PATH)}
      onSaved={() => navigation.popTo('Editor')}>
      <AccessFields />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  tall: {minHeight: 320},
});
