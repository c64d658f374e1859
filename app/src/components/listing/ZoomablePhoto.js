// A whole photo, large. A tap magnifies the spot that was tapped, for a tag's small print.
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Colors, Radius, Spacing } from '../../constants/theme';
import Icon from '../Icon';
import Photo from '../Photo';
import Tappable from '../Tappable';

const ZOOM = 2.5;
const SHARE_OF_SCREEN = 0.48;

export default function ZoomablePhoto({ name }) {
  const { height } = useWindowDimensions();
  const touched = useRef('center');
  const [origin, setOrigin] = useState(null);

  // A press from a keyboard or screen reader has no place.
  function noteTouch({ nativeEvent: { locationX, locationY } }) {
    if (locationX) touched.current = `${Math.round(locationX)}px ${Math.round(locationY)}px`;
  }

  return (
    <Tappable
      label={origin ? 'Zoom out' : 'Zoom in'}
      onPressIn={(event) => event.nativeEvent && noteTouch(event)}
      onPress={() => setOrigin(origin ? null : touched.current)}
      style={[styles.frame, { height: height * SHARE_OF_SCREEN }]}
    >
      <Photo
        name={name}
        size="100%"
        fit="contain"
        style={[styles.photo, origin && { transformOrigin: origin, transform: [{ scale: ZOOM }] }]}
      />
      <View style={styles.lens}>
        <Icon name={origin ? 'contract-outline' : 'search'} tone="onDark" />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: Radius.md },
  photo: { pointerEvents: 'none', backgroundColor: Colors.viewfinder },
  lens: {
    position: 'absolute',
    right: Spacing.sm,
    bottom: Spacing.sm,
    padding: Spacing.sm,
    borderRadius: Radius.pill,
    backgroundColor: Colors.glass,
    pointerEvents: 'none',
  },
});
