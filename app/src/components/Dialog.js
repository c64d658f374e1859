// A question or message over the screen. Each of `choices` is a Button's props and the `value` it answers with.
import { useEffect } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Colors, Radius, Size, Spacing } from '../constants/theme';
import Button from './Button';
import Txt from './Txt';

// iOS refuses to present a Modal while another is up or leaving, and a dialog can come at any moment.
function Overlay({ label, onBack, children }) {
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onBack}
    >
      {children}
    </Modal>
  );
}

export default function Dialog({ title, message, choices, onAnswer }) {
  useEffect(() => void Keyboard.dismiss(), []);
  return (
    <Overlay label={title} onBack={() => onAnswer(null)}>
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Txt variant="heading" role="heading">
            {title}
          </Txt>
          <Txt tone="muted" style={styles.message}>
            {message}
          </Txt>
          {choices.map(({ value, ...button }) => (
            <Button key={button.title} onPress={() => onAnswer(value)} {...button} />
          ))}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: Spacing.lg,
    backgroundColor: Colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: Size.dialog,
    borderRadius: Radius.lg,
    backgroundColor: Colors.surface,
  },
  content: { gap: Spacing.sm, padding: Spacing.lg, paddingBottom: Spacing.md },
  message: { marginBottom: Spacing.sm },
});
