import {signInSchema, type SignIn} from '@town-guide/core/schemas/editor';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {SignInReason} from '../../../services/api/editorSession';
import {useLanguage} from '../../../state/hooks';
import {AppText} from '../../../ui/AppText';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {Panel} from '../../../ui/Card';
import {ScrollColumn} from '../../../ui/Screen';
import {complaintsOf, resolveWith} from '../form/complaints';
import {emailKeyboard, TextEntry} from '../form/TextEntry';
import {FailureBanner} from '../shared/FailureBanner';
import {useTask} from '../shared/useTask';
import {useDesk} from './desk';

export function SignInForm({reason}: {reason: SignInReason}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const desk = useDesk();
  const task = useTask();
  const {control, handleSubmit} = useForm<SignIn>({
    defaultValues: {email: '', password: ''},
    resolver: typed =>
      resolveWith(typed, complaintsOf(signInSchema, typed, language)),
  });
  const submit = () =>
    handleSubmit(typed => task.run(() => desk.signIn(typed)))();
  return (
    <ScrollColumn contentContainerStyle={styles.column}>
      {reason !== 'signedOut' && (
        <Banner
          icon="lock-closed-outline"
          message={t(`editor.signIn.${reason}`)}
        />
      )}
      <Panel title={t('editor.signIn.heading')}>
        <AppText variant="detail">{t('editor.signIn.intro')}</AppText>
        <TextEntry
          control={control}
          name="email"
          label={t('editor.email')}
          {...emailKeyboard}
          autoComplete="username"
          onSubmitEditing={submit}
        />
        <TextEntry
          control={control}
          name="password"
          label={t('editor.password')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <FailureBanner failure={task.failure} />
        <Button
          label={t('editor.signIn.submit')}
          busy={task.busy}
          onPress={submit}
        />
        <AppText variant="caption">{t('editor.signIn.forgotten')}</AppText>
      </Panel>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  column: {maxWidth: 460},
});
