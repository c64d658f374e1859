// One bar a month: a profit rises from the line and a loss hangs below it.
import { StyleSheet, View } from 'react-native';
import { format } from 'date-fns';
import { Colors, Spacing } from '../../constants/theme';
import { counted, dollars } from '../../services/formats';
import { roughDollars } from '../../services/stockFormats';
import Txt from '../Txt';

const CHART_HEIGHT = 72;
const LEAST_BAR = 2;
// Six labels share one line, so they can't grow far. Screen readers get each month in full.
const LABEL = { variant: 'caption', maxFontSizeMultiplier: 1.2, numberOfLines: 1, center: true };

export default function MonthBars({ months }) {
  const profits = months.map((month) => month.profit);
  const [best, worst] = [Math.max(0, ...profits), Math.min(0, ...profits)];
  const heightOf = (cents) => (cents > 0 ? Math.max(LEAST_BAR, (CHART_HEIGHT * cents) / (best - worst)) : 0);

  return (
    <View style={styles.chart}>
      {months.map(({ start, profit, sales }) => (
        <View
          key={start}
          accessible
          role="img"
          aria-label={`${format(start, 'MMMM yyyy')}: ${dollars(profit)} from ${counted(sales, 'sale')}`}
          style={styles.month}
        >
          {sales > 0 ? (
            <Txt {...LABEL} tone={profit < 0 ? 'bad' : 'text'} style={styles.amount}>
              {roughDollars(profit)}
            </Txt>
          ) : null}
          <View style={[styles.gain, { height: heightOf(profit) }]} />
          <View style={[styles.below, { height: heightOf(-worst) + Spacing.sm }]}>
            <View style={[styles.loss, { height: heightOf(-profit) }]} />
          </View>
          <Txt {...LABEL} tone="muted">
            {format(start, 'MMM')}
          </Txt>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  month: { flex: 1, alignItems: 'center' },
  amount: { width: '130%', maxWidth: '130%', marginBottom: Spacing.xxs, fontWeight: '600' },
  gain: {
    width: '60%',
    borderTopLeftRadius: Spacing.xs,
    borderTopRightRadius: Spacing.xs,
    backgroundColor: Colors.accent,
  },
  below: { alignSelf: 'stretch', alignItems: 'center', borderTopWidth: 1, borderTopColor: Colors.border },
  loss: {
    width: '60%',
    borderBottomLeftRadius: Spacing.xs,
    borderBottomRightRadius: Spacing.xs,
    backgroundColor: Colors.bad,
  },
});
