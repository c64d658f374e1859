// The listing's photos in the order that buyers see them, with any that eBay refused marked.
import { ScrollView, StyleSheet } from 'react-native';
import { Colors, Spacing } from '../../constants/theme';
import Photo from '../Photo';
import Problem from './Problem';

export default function PhotoStrip({ review }) {
  return (
    <>
      <ScrollView
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {review.listing.photos.map((name, index) => (
          <Photo
            key={name}
            name={name}
            label={`Photo ${index + 1}`}
            style={name === review.failure?.photo && styles.refused}
          />
        ))}
      </ScrollView>
      <Problem text={review.errorFor('photos')} />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { gap: Spacing.sm },
  refused: { borderWidth: Spacing.xxs, borderColor: Colors.bad },
});
