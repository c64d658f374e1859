// What opens a file screen: an icon in a tinted circle, where things stand, and a line more.
import { StyleSheet, View } from 'react-native';
import { Radius, Spacing, Tones } from '../../constants/theme';
import Column from '../Column';
import Icon from '../Icon';
import Txt from '../Txt';

export default function Lead({ icon, tone = 'accent', title, text }) {
  return (
    <Column center role={tone === 'bad' ? 'alert' : undefined} style={styles.lead}>
      <View style={[styles.circle, { backgroundColor: Tones[tone].backgroundColor }]}>
        <Icon name={icon} size="empty" tone={tone} />
      </View>
      <Txt variant="heading" role="heading" aria-level={2} center>
        {title}
      </Txt>
      {text ? (
        <Txt tone="muted" center>
          {text}
        </Txt>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  lead: { padding: Spacing.sm },
  circle: { padding: Spacing.md, borderRadius: Radius.pill },
});
