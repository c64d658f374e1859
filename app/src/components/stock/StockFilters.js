// Says which filter and order are in force, so that no item seems to be missing, and clears them in one tap.
import { marketById } from '@flipwren/common/markets';
import { STOCK_ORDERS, USUAL_ORDER } from '../../utils/stockOrder';
import Notice from '../Notice';

export default function StockFilters({ view: { order, market, stillListed, choose } }) {
  const inForce = [
    stillListed && 'Sold but still listed',
    market && `${marketById(market).name} only`,
    order !== USUAL_ORDER && `Sorted by ${STOCK_ORDERS[order].name.toLowerCase()}`,
  ];
  const reset = () => choose({ order: USUAL_ORDER, market: null, stillListed: false });
  return (
    <Notice
      icon="options-outline"
      text={inForce.filter(Boolean).join(' · ')}
      action={{ title: 'Reset', onPress: reset }}
    />
  );
}
