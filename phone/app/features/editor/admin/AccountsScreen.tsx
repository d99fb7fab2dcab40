import type {Editor} from '@town-guide/core/schemas/editor';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ScreenProps} from '../../../config/routes';
import {colors, space} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {IconButton} from '../../../ui/IconButton';
import {RowGroup} from '../../../ui/Row';
import {showToast} from '../../../ui/Toasts';
import {useDesk} from '../session/desk';
import {EditorFrame} from '../session/EditorFrame';
import {fresh, pathOf, queries} from '../session/queries';
import {FailureBanner} from '../shared/FailureBanner';
import {LoadedColumn} from '../shared/Loaded';
import {useAsk} from '../shared/Questions';
import {useTask} from '../shared/useTask';

export function AccountsScreen({navigation}: ScreenProps<'EditorAccounts'>) {
  const {t} = useTranslation();
  const desk = useDesk();
  const ask = useAsk();
  const task = useTask();
  const editors = queries.useEditorsQuery(undefined, fresh);
  const admins = editors.data?.filter(({role}) => role === 'admin') ?? [];

  async function remove({userId, email}: Editor) {
    const agreed = await ask({
      title: t('editorAdmin.accounts.removeTitle', {email}),
      message: t('editorAdmin.accounts.removeMessage'),
      confirmLabel: t('editorAdmin.accounts.remove'),
      destructive: true,
    });
    if (agreed) {
      await desk.call({method: 'DELETE', url: pathOf('editors', userId)});
      desk.changed('accounts');
      showToast(t('editor.deleted'));
    }
  }

  return (
    <EditorFrame
      title={t('editorAdmin.accounts.title')}
      footer={
        <>
          <FailureBanner failure={task.failure} />
          <Button
            icon="add"
            label={t('editorAdmin.accounts.add')}
            onPress={() => navigation.navigate('EditorNewAccount')}
          />
        </>
      }>
      <LoadedColumn query={editors}>
        {all => (
          <RowGroup>
            {all.map(editor => {
              const isLastAdmin =
                admins.length === 1 && editor.role === 'admin';
              return (
                <View key={editor.userId} style={styles.row}>
                  <View style={styles.words}>
                    <AppText color="title">{editor.email}</AppText>
                    <AppText variant="detail" color="hint">
                      {t(
                        isLastAdmin
                          ? 'editorAdmin.accounts.lastAdmin'
                          : `editor.roles.${editor.role}`,
                      )}
                    </AppText>
                  </View>
                  {!isLastAdmin && (
                    <IconButton
                      icon="trash-outline"
                      color={colors.hint}
                      label={t('editor.removeNamed', {name: editor.email})}
                      onPress={() => task.run(() => remove(editor))}
                    />
                  )}
                </View>
              );
            })}
          </RowGroup>
        )}
      </LoadedColumn>
    </EditorFrame>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingVertical: space.m},
  words: {flex: 1},
});
