// Profit by month, half a year at a time.
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { format, subMonths } from 'date-fns';
import { Spacing } from '../../constants/theme';
import { counted } from '../../services/formats';
import { CHART_MONTHS, profitByMonth } from '../../utils/salesFigures';
import Card from '../Card';
import Column from '../Column';
import IconButton from '../IconButton';
import Profit from '../Profit';
import Row from '../Row';
import Txt from '../Txt';
import MonthBars from './MonthBars';

export default function ProfitChart({ sold }) {
  const [monthsBack, setMonthsBack] = useState(0);
  const { months, total, hasEarlier } = useMemo(
    () => profitByMonth(sold, subMonths(new Date(), monthsBack)),
    [sold, monthsBack],
  );
  const period = [months[0], months.at(-1)].map(({ start }) => format(start, 'MMM yyyy')).join(' to ');

  return (
    <Card role="group" aria-label="Profit by month">
      <Row top>
        <Column gap="xxs" grow>
          <Txt variant="small" tone="muted">
            Profit on {counted(total.sales, 'sale')}
          </Txt>
          <Profit variant="title" cents={total.profit} />
        </Column>
        {hasEarlier || monthsBack > 0 ? (
          <Row gap="xxs" style={styles.arrows}>
            <IconButton
              icon="chevron-back"
              size="md"
              label="Earlier months"
              disabled={!hasEarlier}
              onPress={() => setMonthsBack(monthsBack + CHART_MONTHS)}
            />
            <IconButton
              icon="chevron-forward"
              size="md"
              label="Later months"
              disabled={monthsBack === 0}
              onPress={() => setMonthsBack(monthsBack - CHART_MONTHS)}
            />
          </Row>
        ) : null}
      </Row>
      <MonthBars months={months} />
      <Txt variant="caption" tone="hint" center>
        {period}
      </Txt>
    </Card>
  );
}

const styles = StyleSheet.create({
  arrows: { marginRight: -Spacing.snug },
});
