import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {colors, radii, shadows, space, TOUCH_TARGET} from '../styles/tokens';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {inputText} from './TextField';

type Props = {
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
  /** Over a map. */
  floating?: boolean;
};

/** Give `value` back exactly as typed: rewriting it breaks a Japanese keyboard's composition. */
export function SearchField({
  label,
  value,
  onChange,
  autoFocus,
  floating,
}: Props) {
  const {t} = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.field,
        floating && styles.floating,
        focused && styles.focused,
      ]}>
      <Icon name="search-outline" size={20} color={colors.hint} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.hint}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={100}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color={colors.hint}
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.l,
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
  floating: {...shadows.floating, backgroundColor: colors.white},
  focused: {
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineColor: colors.accentText,
  },
  input: {
    ...inputText,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    // The ring is round the whole field. A browser's own ring ignores the width unless it is solid.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
