// Text in one of the theme's styles. `tone` names a theme colour.
// It grows with the phone's text size unless it is `fixedSize`, for a place that can't grow with it.
import { StyleSheet, Text } from 'react-native';
import { Colors, FontSize } from '../constants/theme';

// Display sizes are already large; growing them further would push amounts off a small screen.
const DISPLAY_VARIANTS = ['hero', 'display'];
const LONGEST_HERO = '$1,000.00'.length;

export default function Txt({ variant = 'body', tone = 'text', bold, center, fixedSize, style, ...props }) {
  const fitted = variant === 'hero' && props.children?.length > LONGEST_HERO ? 'display' : variant;
  return (
    <Text
      allowFontScaling={!fixedSize}
      testID={fixedSize ? 'fixed-size' : undefined}
      maxFontSizeMultiplier={DISPLAY_VARIANTS.includes(variant) ? 1.1 : 2}
      style={[styles[fitted], { color: Colors[tone] }, bold && styles.bold, center && styles.center, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  hero: { fontSize: FontSize.hero, fontWeight: '800', letterSpacing: -1 },
  display: { fontSize: FontSize.xxl, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: FontSize.xl, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: FontSize.lg, fontWeight: '700' },
  body: { fontSize: FontSize.md },
  label: { fontSize: FontSize.sm, fontWeight: '600' },
  small: { fontSize: FontSize.sm },
  caption: { fontSize: FontSize.xs },
  bold: { fontWeight: '700' },
  center: { textAlign: 'center' },
});
