import type {Walk} from '@town-guide/core/walk/walk';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAppDispatch} from '../../state/hooks';
import {endWalk, pause, resume} from '../../state/walk/actions';
import {space} from '../../styles/tokens';
import {useTextScale} from '../../styles/typography';
import {Button} from '../../ui/Button';
import {ConfirmSheet} from '../../ui/ConfirmSheet';

export function WalkControls({walk}: {walk: Walk}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [confirming, setConfirming] = useState(false);
  const half = [styles.half, {minWidth: 120 * useTextScale()}];
  function end() {
    setConfirming(false);
    void dispatch(endWalk());
  }
  if (walk.track.finished) {
    return <Button icon="flag" label={t('walk.finish')} onPress={end} />;
  }
  return (
    <View style={styles.controls}>
      {walk.status === 'walking' ? (
        <Button
          look="plain"
          icon="pause"
          label={t('walk.pause')}
          onPress={() => dispatch(pause())}
          style={half}
        />
      ) : (
        <Button
          icon="play"
          label={t('walk.resume')}
          onPress={() => dispatch(resume())}
          style={half}
        />
      )}
      <Button
        look="plain"
        icon="stop"
        label={t('walk.end')}
        onPress={() => setConfirming(true)}
        style={half}
      />
      {confirming && (
        <ConfirmSheet
          title={t('walk.endTitle')}
          message={t('walk.endMessage')}
          confirmLabel={t('walk.endConfirm')}
          cancelLabel={t('walk.keepWalking')}
          onConfirm={end}
          onCancel={() => setConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
  half: {flex: 1},
});
