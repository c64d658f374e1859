// The inventory's rows under its search bar and segments. Pulling down asks eBay for new sales.
import { useDeferredValue, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Spacing } from '../../constants/theme';
import { STATES } from '../../content/itemStates';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import useOnline from '../../hooks/useOnline';
import usePrompts from '../../hooks/usePrompts';
import { numeral } from '../../services/formats';
import { USUAL_ORDER } from '../../utils/stockOrder';
import Column from '../Column';
import EbayNews from '../ebay/EbayNews';
import Screen from '../Screen';
import Segments from '../Segments';
import NothingHere from './NothingHere';
import ProfitChart from './ProfitChart';
import StockFigures from './StockFigures';
import StockFilters from './StockFilters';
import StockRow from './StockRow';
import StockSearchBar from './StockSearchBar';
import TakeDownBanner from './TakeDownBanner';

const SCREENFUL = 7;

const renderItem = ({ item }) => <StockRow item={item} />;

export default function StockList({ items, view }) {
  const { ebay, sales } = useAccount();
  const { toast } = usePrompts();
  const online = useOnline();
  const { news, signInEnded } = useStore(ebay.store);
  const waiting = useStore(sales.store, (takeDowns) => takeDowns.waiting);
  const { state, order, market, stillListed, asked, found } = view;

  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [asked]);
  // The list holds five screens of rows. Swapping them all at once would be most of a keystroke's time.
  const rows = useDeferredValue(asked) === asked ? found[state] : found[state].slice(0, SCREENFUL);

  const refresh = useAction(() =>
    online ? ebay.syncSales() : toast('You’re offline. Your inventory still works.'),
  );

  const segments = Object.entries(STATES).map(([id, { name }]) => [
    id,
    `${name} ${numeral(found[id].length)}`,
  ]);
  const showsFigures = state === 'sold' && !view.narrowed;
  const heading = [
    (news.length > 0 || signInEnded) && <EbayNews key="ebay" news={news} signInEnded={signInEnded} />,
    (market || stillListed || order !== USUAL_ORDER) && <StockFilters key="filters" view={view} />,
    waiting.length > 0 && !stillListed && (
      <TakeDownBanner
        key="banner"
        waiting={waiting}
        onShowAll={() => view.showOnly({ state: 'sold', stillListed: true })}
      />
    ),
    showsFigures && found.sold.length > 0 && <ProfitChart key="chart" sold={found.sold} />,
    showsFigures && <StockFigures key="figures" {...found} />,
  ].filter(Boolean);

  return (
    <>
      <Column gap="xs" style={styles.controls}>
        <StockSearchBar items={items} view={view} />
        <Segments
          label="Item state"
          options={Object.fromEntries(segments)}
          value={state}
          onChange={(chosen) => view.choose({ state: chosen, stillListed: false })}
        />
      </Column>
      <Screen
        scrollRef={list}
        list={{
          data: rows,
          renderItem,
          keyboardDismissMode: 'on-drag',
          refreshing: refresh.busy,
          onRefresh: refresh.run,
          ListEmptyComponent: <NothingHere view={view} />,
        }}
      >
        {heading.length > 0 ? heading : null}
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: Spacing.md, paddingTop: Spacing.snug },
});
