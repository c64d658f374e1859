import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { sortStock, USUAL_ORDER } from '../utils/stockOrder';
import { findStock } from '../utils/stockSearch';
import useAccount from './useAccount';

const NO_FILTERS = { query: '', market: null, stillListed: false };
const OPENING_STATES = ['live', 'draft', 'sold'];

/** The seller's choice of state, search, filter and order, and the `found` items of each state. */
export default function useStockView(items) {
  const anyWaiting = useStore(useAccount().sales.store, ({ waiting }) => waiting.length > 0);
  const [choices, setChoices] = useState({ state: null, order: USUAL_ORDER, ...NO_FILTERS });
  const choose = useCallback((changes) => setChoices((before) => ({ ...before, ...changes })), []);
  const showOnly = useCallback((changes) => choose({ ...NO_FILTERS, ...changes }), [choose]);
  const { order, query, market, stillListed } = choices;
  const sorted = useMemo(() => sortStock(items ?? [], order), [items, order]);
  const found = useMemo(
    () => findStock(sorted, { query, market, stillListed }),
    [sorted, query, market, stillListed],
  );

  const firstWithItems = OPENING_STATES.find((state) => found[state].length > 0);
  if (!choices.state && firstWithItems) choose({ state: firstWithItems });
  if (stillListed && !anyWaiting) choose({ stillListed: false });

  return {
    ...choices,
    state: choices.state ?? 'draft',
    found,
    /** Changes when the seller asks for another list, and not when an item in it changes. */
    asked: choices,
    firstWithItems,
    narrowed: Boolean(query.trim() || market || stillListed),
    choose,
    showOnly,
  };
}
