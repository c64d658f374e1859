// Deletes its row when swiped far to the left. The row must also offer a button that does the same.
import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Colors, Radius, Spacing } from '../constants/theme';
import Icon from './Icon';

const DELETE_DISTANCE = 120;
const SLACK = 16;

export default function SwipeToDelete({ onDelete, children }) {
  const [shift] = useState(() => new Animated.Value(0));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(-SLACK)
    .failOffsetY([-SLACK, SLACK])
    .onUpdate(({ translationX }) => shift.setValue(Math.min(0, translationX)))
    .onEnd(({ translationX }, completed) => {
      if (completed && translationX < -DELETE_DISTANCE) onDelete();
      Animated.timing(shift, { toValue: 0, duration: 160, useNativeDriver: false }).start();
    });
  const opacity = shift.interpolate({
    inputRange: [-DELETE_DISTANCE, 0],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });

  return (
    <View>
      <Animated.View style={[StyleSheet.absoluteFill, styles.behind, { opacity }]}>
        <Icon name="trash" size="lg" tone="onDark" />
      </Animated.View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX: shift }] }}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  behind: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: Spacing.lg,
    borderRadius: Radius.lg,
    backgroundColor: Colors.bad,
  },
});
