// The app's mark, name and promise.
import { Image, StyleSheet } from 'react-native';
import mark from '../../../assets/icon.png';
import { Radius, Size, Spacing } from '../../constants/theme';
import Column from '../Column';
import Txt from '../Txt';

export default function Brand() {
  return (
    <Column center style={styles.brand}>
      <Image source={mark} aria-hidden style={styles.mark} />
      <Txt variant="display" role="heading">
        Flipwren
      </Txt>
      <Txt tone="muted" center>
        Snap a thrift find and see the profit before you buy it.
      </Txt>
    </Column>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: Spacing.lg,
    paddingBottom: Spacing.md,
  },
  mark: { width: Size.shutter, height: Size.shutter, borderRadius: Radius.lg },
});
