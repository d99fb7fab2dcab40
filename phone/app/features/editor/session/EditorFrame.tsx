import {useIsFocused} from '@react-navigation/native';
import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../../../ui/Screen';
import {useSignInReason} from './desk';
import {SignInForm} from './SignInForm';

/** Shows sign-in whenever it is needed. The content stays mounted under it, so nothing typed is lost. */
export function EditorFrame({
  children,
  ...screen
}: ComponentProps<typeof Screen>) {
  const {t} = useTranslation();
  const reason = useSignInReason();
  const focused = useIsFocused();
  return (
    <Screen
      ground="grey"
      {...(reason ? {title: t('editor.signIn.title')} : screen)}>
      {reason && focused && <SignInForm reason={reason} />}
      <View style={reason ? styles.hidden : styles.shown}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  shown: {flex: 1},
  hidden: {display: 'none'},
});
