// An accent card with one large figure over a few smaller ones. Each is `[name, value]`.
import { StyleSheet } from 'react-native';
import { Spacing } from '../constants/theme';
import Card from './Card';
import Column from './Column';
import Row from './Row';
import Txt from './Txt';

function Figure({ figure: [name, value], variant = 'heading' }) {
  return (
    <Column gap="xxs" accessible>
      <Txt variant="small" tone="onDarkMuted">
        {name}
      </Txt>
      <Txt variant={variant} tone="onDark">
        {value}
      </Txt>
    </Column>
  );
}

export default function TotalsCard({ label, main, figures }) {
  return (
    <Card role="group" aria-label={label} filled>
      <Figure figure={main} variant="hero" />
      <Row wrap gap="lg" style={styles.figures}>
        {figures.map((figure) => (
          <Figure key={figure[0]} figure={figure} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { rowGap: Spacing.sm },
});
