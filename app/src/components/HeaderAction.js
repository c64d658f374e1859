// The action at the right of a header.
import { StyleSheet } from 'react-native';
import { Spacing } from '../constants/theme';
import Button from './Button';
import IconButton from './IconButton';

export default function HeaderAction({ title, iconOnly, ...props }) {
  return iconOnly ? (
    <IconButton label={title} {...props} />
  ) : (
    <Button variant="link" title={title} style={styles.words} {...props} />
  );
}

const styles = StyleSheet.create({
  words: { paddingHorizontal: Spacing.md },
});
