// The listing's photo slots, four to a row. An empty slot adds a photo, and a filled one opens it.
import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Spacing } from '../../constants/theme';
import { photoSlots, roomFor } from '../../utils/listingPhotos';
import Icon from '../Icon';
import Photo from '../Photo';
import Tappable from '../Tappable';
import Txt from '../Txt';

const ICONS = { front: 'shirt-outline', tag: 'pricetag-outline', flaw: 'search-outline', other: 'add' };

function Slot({ name, kind, caption, ...props }) {
  return (
    <Tappable style={styles.slot} {...props}>
      <View style={[styles.square, !name && styles.empty]}>
        {name ? <Photo name={name} size="100%" /> : <Icon name={ICONS[kind]} size="lg" tone="accent" />}
      </View>
      <Txt variant="caption" tone={name ? 'muted' : 'accent'} center>
        {caption}
      </Txt>
    </Tappable>
  );
}

export default function PhotoGrid({ item, onView, onAdd }) {
  return (
    <View style={styles.grid}>
      {photoSlots(item).map(({ name, kind, label }) =>
        name ? (
          <Slot
            key={name}
            name={name}
            caption={label}
            label={`${label} photo`}
            onPress={() => onView(name)}
          />
        ) : (
          <Slot
            key={kind}
            kind={kind}
            caption={`Add ${kind}`}
            label={`Add ${kind} photo`}
            onPress={() => onAdd(kind)}
          />
        ),
      )}
      {roomFor(item, 'other') > 0 ? (
        <Slot kind="other" caption="Add photo" onPress={() => onAdd('other')} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: Spacing.sm, marginHorizontal: -Spacing.xs },
  slot: { width: '25%', gap: Spacing.xs, paddingHorizontal: Spacing.xs },
  square: { width: '100%', aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  empty: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: Colors.accent,
    borderRadius: Radius.md,
    backgroundColor: Colors.surface,
  },
});
