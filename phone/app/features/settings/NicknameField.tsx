import {describeFields} from '@town-guide/core/schemas/messages';
import {profileSchema} from '@town-guide/core/schemas/visitor';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppDispatch, useAppSelector, useLanguage} from '../../state/hooks';
import {profileEdited} from '../../state/profile/profileSlice';
import {space} from '../../styles/tokens';
import {TextField} from '../../ui/TextField';

/** Stored as it is typed, so that leaving the screen loses nothing. */
export function NicknameField() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const stored = useAppSelector(state => state.profile.fields.nickname);
  // No `maxLength`: it would cut Japanese while it is still being composed.
  const [typed, setTyped] = useState(stored);
  const {error} = profileSchema.shape.nickname.safeParse(typed);
  function type(nickname: string) {
    setTyped(nickname);
    dispatch(profileEdited({nickname}));
  }
  return (
    <View style={styles.field}>
      <TextField
        label={t('settings.nickname')}
        hint={t('settings.nicknameHint')}
        error={error && describeFields(error, language)['']}
        value={typed}
        onChangeText={type}
        autoComplete="off"
        autoCorrect={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({field: {paddingVertical: space.m}});
