// One plan on the paywall.
import { StyleSheet } from 'react-native';
import { Colors, Tones } from '../../constants/theme';
import { planName } from '../../content/plans';
import { dollars } from '../../services/formats';
import Badge from '../Badge';
import Card from '../Card';
import Column from '../Column';
import Icon from '../Icon';
import Row from '../Row';
import Txt from '../Txt';

export default function PlanCard({ plan, selected, onPress }) {
  return (
    <Card snug role="radio" aria-checked={selected} onPress={onPress} style={selected && styles.selected}>
      <Row gap="snug">
        <Icon
          name={selected ? 'radio-button-on' : 'radio-button-off'}
          size="lg"
          tone={selected ? 'accent' : 'hint'}
        />
        <Column gap="xxs" grow>
          <Row wrap spread>
            <Txt bold>{planName(plan)}</Txt>
            {plan.trialDays > 0 ? <Badge tone="good" text={`${plan.trialDays} days free`} /> : null}
          </Row>
          <Txt tone="muted">
            {dollars(plan.price)} a {plan.period}
          </Txt>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  selected: { borderColor: Colors.accent, backgroundColor: Tones.accent.backgroundColor },
});
