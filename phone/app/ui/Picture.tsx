import {listSizeOf} from '@town-guide/core/media';
import {Image} from 'expo-image';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {absoluteUrl} from '../config/settings';
import {colors} from '../styles/tokens';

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
  standIn,
  label = '',
}: Props) {
  const [failed, setFailed] = useState<string[]>([]);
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

const styles = StyleSheet.create({
  frame: {overflow: 'hidden', backgroundColor: colors.rule},
});
