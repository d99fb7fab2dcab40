import type {ImportProblem} from '@town-guide/core/schemas/imports';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';

const AT_FIRST = 5;
const AT_A_TIME = 100;

export function ProblemList({
  problems,
}: {
  problems: Pick<ImportProblem, 'row' | 'message'>[];
}) {
  const {t} = useTranslation();
  const [shown, setShown] = useState(AT_FIRST);
  const hidden = problems.length - shown;
  return (
    <>
      {problems.slice(0, shown).map(({row, message}, index) => (
        <View key={index} style={styles.problem}>
          {row !== null && (
            <AppText variant="caption" color="accentText" bold>
              {t('editorImport.row', {row})}
            </AppText>
          )}
          <AppText variant="detail">{message}</AppText>
        </View>
      ))}
      {hidden > 0 && (
        <Button
          look="quiet"
          label={t('editorImport.moreProblems', {hidden})}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  problem: {
    paddingLeft: space.m,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
  },
});
