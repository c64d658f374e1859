// A word on a price tag. `height` sets the size of every part, so the story image can draw it larger.
import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/theme';
import Txt from '../Txt';

export default function PriceTag({ word, tone, height }) {
  const backgroundColor = Colors[tone];
  const radius = height * 0.2;
  const point = height * 0.78;
  const hole = height * 0.17;
  const centred = (side, left) => ({
    position: 'absolute',
    left,
    top: (height - side) / 2,
    width: side,
    height: side,
  });

  return (
    <View style={[styles.tag, { height, paddingLeft: height / 2 }]}>
      <View
        style={[
          styles.point,
          centred(point, (height - point) / 2),
          { backgroundColor, borderRadius: height * 0.125 },
        ]}
      />
      <View
        style={[
          styles.body,
          {
            backgroundColor,
            borderTopRightRadius: radius,
            borderBottomRightRadius: radius,
            paddingLeft: height * 0.14,
            paddingRight: height * 0.36,
          },
        ]}
      >
        <Txt fixedSize tone="onDark" style={[styles.word, { fontSize: height * 0.62 }]}>
          {word}
        </Txt>
      </View>
      <View style={[styles.hole, centred(hole, height * 0.27), { borderRadius: hole }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'flex-start', flexDirection: 'row' },
  point: { transform: [{ rotate: '45deg' }] },
  body: { justifyContent: 'center' },
  word: { fontWeight: '800' },
  hole: { backgroundColor: Colors.surface },
});
