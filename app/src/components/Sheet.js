// A sheet at the foot of the screen. Render it only while it is open, so that its form starts afresh.
// A sheet with a `footer` holds a form, so a stray tap outside it doesn't throw away what was typed.
import { useEffect, useState } from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors, Radius, Size, Spacing } from '../constants/theme';
import Column from './Column';
import IconButton from './IconButton';
import Row from './Row';
import Txt from './Txt';

export default function Sheet({ title, footer, onClose, children }) {
  const insets = useSafeAreaInsets();
  const [drop] = useState(() => {
    // The sheet makes room only for a keyboard that opens after it, so this comes before any field's autoFocus.
    Keyboard.dismiss();
    return new Animated.Value(Size.photo);
  });
  useEffect(() => {
    Animated.timing(drop, { toValue: 0, duration: 140, useNativeDriver: false }).start();
  }, [drop]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + Spacing.md }]}
      >
        {footer ? null : (
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        )}
        <Animated.View
          style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY: drop }] }]}
        >
          <Row style={styles.head}>
            <Txt variant="heading" role="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Txt>
            <IconButton icon="close" label="Close" tone="muted" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.part}>
            {children}
          </ScrollView>
          {footer ? <Column style={[styles.part, styles.footer]}>{footer}</Column> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: Colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: Size.sheet,
    borderTopLeftRadius: Radius.lg,
    borderTopRightRadius: Radius.lg,
    backgroundColor: Colors.surface,
  },
  head: { paddingLeft: Spacing.md, paddingRight: Spacing.xs, paddingVertical: Spacing.sm },
  title: { flex: 1 },
  part: { gap: Spacing.snug, paddingHorizontal: Spacing.md, paddingBottom: Spacing.md },
  footer: { gap: Spacing.xs },
});
