// The tag photo beside something to confirm, if there is one. Tapping it shows it large.
import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Spacing } from '../../constants/theme';
import { photosOfKind } from '../../utils/listingPhotos';
import Icon from '../Icon';
import Photo from '../Photo';
import Tappable from '../Tappable';

export default function TagThumb({ size, editor: { item, view } }) {
  const [tag] = photosOfKind(item, 'tag');
  if (!tag) return null;
  return (
    <Tappable label="See the tag large" onPress={() => view(tag.name)}>
      <Photo name={tag.name} size={size} />
      <View style={styles.mark}>
        <Icon name="expand-outline" size="sm" tone="onDark" />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: Spacing.xxs,
    borderTopLeftRadius: Radius.sm,
    borderBottomRightRadius: Radius.md,
    backgroundColor: Colors.glass,
  },
});
