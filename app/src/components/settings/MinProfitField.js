// The minimum profit, with what it means for verdicts spelled out beneath.
import { shortDollars } from '../../services/formats';
import { centsFromText } from '../../utils/money';
import { leastForMaybe } from '../../utils/profit';
import MoneyField from '../MoneyField';

export default function MinProfitField(props) {
  const minProfit = centsFromText(props.value);
  const hint =
    minProfit !== null &&
    `Buy from ${shortDollars(minProfit)} profit after fees, Maybe from ${shortDollars(leastForMaybe(minProfit))}.`;
  return <MoneyField label="Minimum profit" hint={hint} {...props} />;
}
