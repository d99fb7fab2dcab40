import {useState, type ComponentProps, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, useWindowDimensions, View} from 'react-native';
import {TownMap} from '../../../parts/map/TownMap';
import {space} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {Sheet} from '../../../ui/Sheet';
import {useFormTools} from '../form/tools';

type Props = ComponentProps<typeof TownMap> & {
  hint: string;
  tools?: ReactNode;
  onClose: () => void;
};

/** A map to tap on. In the form itself it would catch the finger that scrolls. */
export function MapSheet({hint, tools, onClose, camera, ...map}: Props) {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const {town} = useFormTools();
  // A phone has Google's map, but a browser draws only the town's own.
  const isBlank = Platform.OS === 'web' && !town.baseMap;
  // The map must not move under the finger after each tap.
  const [firstCamera] = useState(camera);
  return (
    <Sheet title={map.label} onClose={onClose} scroll={false}>
      <TownMap {...map} camera={firstCamera} style={[styles.map, {height}]} />
      <View style={styles.below}>
        <AppText variant="detail" center role="status">
          {isBlank ? t('editorPlace.position.noBaseMap') : hint}
        </AppText>
        {tools}
        <Button label={t('editor.done')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: {flexShrink: 1},
  below: {gap: space.s, paddingHorizontal: space.l, paddingVertical: space.s},
});
