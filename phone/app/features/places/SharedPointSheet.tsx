import {sortByName} from '@town-guide/core/places/sorting';
import type {Spot} from '@town-guide/core/schemas/spot';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {useLanguage} from '../../state/hooks';
import {space} from '../../styles/tokens';
import {Sheet} from '../../ui/Sheet';
import {PlaceRow} from './PlaceRow';

type Props = {spots: Spot[]; onOpen: (id: string) => void; onClose: () => void};

export function SharedPointSheet({spots, onOpen, onClose}: Props) {
  const {t} = useTranslation();
  const language = useLanguage();
  const sorted = useMemo(() => sortByName(spots, language), [spots, language]);
  return (
    <Sheet
      title={t('places.sharedPoint', {count: spots.length})}
      onClose={onClose}
      scroll={false}>
      <FlatList
        data={sorted}
        renderItem={({item}) => <PlaceRow spot={item} onOpen={onOpen} />}
        windowSize={5}
        contentContainerStyle={styles.rows}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({rows: {paddingBottom: space.l}});
