import {useImperativeHandle, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import type {PageViewProps} from './types';

const SANDBOX =
  'allow-scripts allow-same-origin allow-forms allow-popups allow-popups-to-escape-sandbox';
const frameStyle = {flex: 1, width: '100%', border: 0};

/**
 * A browser hides another site's frame from us: its address, its history, and
 * whether it refused to be framed. Its loads are all there is to go by.
 */
export function PageView({url, title, ref, onMoved}: PageViewProps) {
  const {t} = useTranslation();
  const [visit, setVisit] = useState(0);
  const pagesDeep = useRef(0);
  useImperativeHandle(ref, () => ({
    goBack() {
      // The load that follows counts one again.
      pagesDeep.current -= 2;
      onMoved({url, canGoBack: false});
      history.back();
    },
    reload() {
      pagesDeep.current = 0;
      setVisit(visit + 1);
    },
  }));
  return (
    <>
      <iframe
        key={visit}
        src={url}
        title={title}
        sandbox={SANDBOX}
        style={frameStyle}
        onLoad={() => onMoved({url, canGoBack: ++pagesDeep.current > 1})}
      />
      <AppText variant="caption" center style={styles.hint}>
        {t('website.blankHint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  hint: {padding: space.xs, backgroundColor: colors.ground},
});
