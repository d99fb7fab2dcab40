import {
  editorInputSchema,
  roles,
  type EditorInput,
} from '@town-guide/core/schemas/editor';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../config/routes';
import {Panel} from '../../../ui/Card';
import {showToast} from '../../../ui/Toasts';
import {ChipsEntry} from '../form/ChipsEntry';
import {FormScreen} from '../form/FormScreen';
import type {FormModel} from '../form/model';
import {emailKeyboard, TextEntry, verbatim} from '../form/TextEntry';
import {useDesk} from '../session/desk';
import {pathOf} from '../session/queries';

const model: FormModel<object, EditorInput> = {
  schema: editorInputSchema,
  toDraft: () => ({email: '', password: '', role: 'editor'}),
  toInput: draft => draft,
};

function AccountFields() {
  const {t} = useTranslation();
  const {control} = useFormContext<EditorInput>();
  return (
    <Panel>
      <TextEntry
        control={control}
        name="email"
        required
        label={t('editor.email')}
        {...emailKeyboard}
      />
      {/* Not hidden: the admin has to pass it on, and a slip could not be seen. */}
      <TextEntry
        control={control}
        name="password"
        required
        label={t('editor.password')}
        hint={t('editorAdmin.accounts.passwordHint')}
        {...verbatim}
      />
      <ChipsEntry
        control={control}
        name="role"
        label={t('editorAdmin.accounts.role')}
        hint={t('editorAdmin.accounts.roleHint')}
        options={roles}
        labelOf={role => t(`editor.roles.${role}`)}
      />
    </Panel>
  );
}

export function NewAccountScreen({
  navigation,
}: ScreenProps<'EditorNewAccount'>) {
  const {t} = useTranslation();
  const desk = useDesk();
  async function send({input}: {input: object}) {
    await desk.call({method: 'POST', url: pathOf('editors'), data: input});
    desk.changed('accounts');
    showToast(t('editorForm.saved'));
    return true;
  }
  return (
    <FormScreen
      title={t('editorAdmin.accounts.add')}
      model={model}
      buttons={() => [{label: t('editorForm.save'), send}]}
      onSaved={() => navigation.popTo('EditorAccounts')}>
      <AccountFields />
    </FormScreen>
  );
}
