import {StyleSheet, type FlatListProps} from 'react-native';
import {space} from '../styles/tokens';
import {LongList} from '../ui/LongList';
import {columnStyle} from '../ui/Screen';
import {useRefresh} from './Refresh';

/** A list of cards that grows over the years, with pull to refresh. */
export function RefreshableList<Item extends {id: string}>(
  props: FlatListProps<Item>,
) {
  return (
    <LongList
      tabIndex={0}
      contentContainerStyle={[columnStyle, styles.list]}
      {...useRefresh()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({list: {gap: space.m, padding: space.l}});
