// The story image's layout, measured in the image's own pixels. `photo` is the props of its Image.
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/theme';
import { dollars, signedDollars } from '../../services/formats';
import { nameOf } from '../../utils/checks';
import Txt from '../Txt';
import PriceTag from './PriceTag';

export const STORY_WIDTH = 1080;
export const STORY_HEIGHT = 1920;
const px = (pixels) => pixels / PixelRatio.get();

const Words = (props) => <Txt fixedSize bold tone="onDark" {...props} />;

export default function StoryCard({ ref, check, status: { judgement, word, tone }, photo }) {
  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      {/* React Native's own Image, since view-shot captures expo-image squashed. */}
      <Image fadeDuration={0} style={styles.photo} {...photo} />
      <View style={styles.tag}>
        <PriceTag word={word} tone={tone} height={px(170)} />
      </View>
      <Words numberOfLines={2} style={styles.name}>
        {nameOf(check) ?? 'Today’s find'}
      </Words>
      {judgement.best ? <Words style={styles.profit}>{signedDollars(judgement.best.profit)}</Words> : null}
      <Words style={styles.note}>
        {judgement.best ? 'estimated profit on a' : 'no estimate for this'} {dollars(check.tagPrice)} find
      </Words>
      <Words style={styles.brand}>Flipwren</Words>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: px(STORY_WIDTH),
    height: px(STORY_HEIGHT),
    paddingHorizontal: px(90),
    paddingTop: px(180),
    backgroundColor: Colors.accent,
  },
  photo: { width: px(900), height: px(940), borderRadius: px(64) },
  tag: {
    alignSelf: 'flex-start',
    marginTop: px(-130),
    marginLeft: px(-24),
    transform: [{ rotate: '-5deg' }],
  },
  name: { marginTop: px(70), fontSize: px(58) },
  profit: { fontSize: px(124), fontWeight: '800' },
  note: { fontSize: px(42), fontWeight: '400' },
  brand: { marginTop: px(80), fontSize: px(56) },
});
