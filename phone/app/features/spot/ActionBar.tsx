import type {Point} from '@town-guide/core/geo/distance';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useHandoff} from '../../parts/handoff/useHandoff';
import {useServices} from '../../state/hooks';
import {space} from '../../styles/tokens';
import {useTextScale} from '../../styles/typography';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Sheet} from '../../ui/Sheet';

type Props = {phone: string | null; destination: Point | null};

export function ActionBar({phone, destination}: Props) {
  const {t} = useTranslation();
  const {dial} = useServices().handoff;
  const {directions} = useHandoff();
  const [showsNumber, setShowsNumber] = useState(false);
  const roomy = useTextScale() < 1.3;
  const style = roomy ? styles.half : styles.tight;
  return (
    <View style={styles.bar}>
      {phone && (
        <Button
          label={t('handoff.call')}
          icon={roomy ? 'call' : undefined}
          onPress={async () => setShowsNumber(!(await dial(phone)))}
          style={style}
        />
      )}
      {destination && (
        <Button
          label={t('handoff.directions')}
          icon={roomy ? 'navigate' : undefined}
          look={phone ? 'plain' : 'main'}
          onPress={() => directions(destination)}
          style={style}
        />
      )}
      {phone && showsNumber && (
        <NumberSheet phone={phone} onClose={() => setShowsNumber(false)} />
      )}
    </View>
  );
}

function NumberSheet({phone, onClose}: {phone: string; onClose: () => void}) {
  const {t} = useTranslation();
  const {copy} = useHandoff();
  return (
    <Sheet title={t('spot.phone')} onClose={onClose}>
      <AppText variant="display" center selectable>
        {phone}
      </AppText>
      <AppText variant="detail" center>
        {t('handoff.cannotDial')}
      </AppText>
      <Button
        label={t('handoff.copyNumber')}
        icon="copy-outline"
        onPress={() => copy(phone).then(onClose)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
  half: {flex: 1, paddingHorizontal: space.s},
  tight: {flexGrow: 1, paddingHorizontal: space.s},
});
