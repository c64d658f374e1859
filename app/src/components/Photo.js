// A kept photo as a rounded square, or a placeholder when there is none. Without `label` it is decoration.
import { StyleSheet, View } from 'react-native';
import { Image } from 'expo-image';
import { Colors, Radius, Size } from '../constants/theme';
import usePhotoUri from '../hooks/usePhotoUri';
import Icon from './Icon';

export default function Photo({ name, size = Size.thumb, fit = 'cover', label = '', style }) {
  const uri = usePhotoUri(name);
  return (
    <View aria-hidden={!label} style={[styles.frame, { width: size, height: size }, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          contentFit={fit}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" size="lg" tone="hint" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: Radius.md,
    backgroundColor: Colors.well,
  },
});
