import {listSizeOf} from '@town-guide/core/media';
import {Image} from 'expo-image';
import {createContext, use, useState, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {absoluteUrl} from '../config/settings';
import {colors} from '../styles/tokens';
import {Icon} from './Icon';

/** Pictures that failed are tried again when the connection comes back. */
export const OnlineContext = createContext(true);

type Props = {
  url: string | null | undefined;
  size: 'list' | 'full';
  style: StyleProp<ViewStyle>;
  fit?: 'cover' | 'contain';
  /** Shown when there is no picture, or it cannot be had. */
  standIn?: ReactNode;
  /** Left out where the text beside the picture says it all. */
  label?: string;
};

export function Picture({
  url,
  size,
  style,
  fit = 'cover',
  standIn = <PlainStandIn />,
  label = '',
}: Props) {
  const [failed, setFailed] = useState<string[]>([]);
  const online = use(OnlineContext);
  const [wasOnline, setWasOnline] = useState(online);
  if (online !== wasOnline) {
    setWasOnline(online);
    setFailed(online ? [] : failed);
  }
  // Offline, the list size is often cached where the full one is not.
  const sizes = url ? [...(size === 'full' ? [url] : []), listSizeOf(url)] : [];
  const source = sizes.find(candidate => !failed.includes(candidate));
  return (
    <View style={[styles.frame, style]}>
      {source ? (
        <Image
          source={absoluteUrl(source)}
          recyclingKey={source}
          cachePolicy="memory-disk"
          contentFit={fit}
          accessibilityLabel={label}
          onError={() => setFailed(urls => [...urls, source])}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        standIn
      )}
    </View>
  );
}

const PlainStandIn = () => (
  <View style={styles.middle}>
    <Icon name="image-outline" size={32} color={colors.outline} />
  </View>
);

const styles = StyleSheet.create({
  middle: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  frame: {overflow: 'hidden', backgroundColor: colors.rule},
});
