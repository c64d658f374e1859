// A question or message over the screen. Each of `choices` is a Button's props and the `value` it answers with.
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { Colors, Radius, Size, Spacing } from '../constants/theme';
import Button from './Button';
import Txt from './Txt';

export default function Dialog({ title, message, choices, onAnswer }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onAnswer(null)}
    >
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
    </Modal>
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
