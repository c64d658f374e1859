// Asks where an item sold: first where it is listed and where the seller sells, then the rest on request.
import { useState } from 'react';
import { MARKET_IDS, marketById } from '@flipwren/common/markets';
import useSettings from '../../hooks/useSettings';
import { marketsOf } from '../../utils/stockSearch';
import Chip from '../Chip';
import Column from '../Column';
import Row from '../Row';
import Txt from '../Txt';

/** `value` is a marketplace's id, null for a sale made anywhere else, or undefined until one is chosen. */
export default function SoldOnChoice({ item, value, error, onChange }) {
  const { marketplaces } = useSettings();
  const [showsAll, setShowsAll] = useState(value === null);
  const choices = new Set([...marketsOf(item), ...marketplaces, ...(showsAll ? [...MARKET_IDS, null] : [])]);

  return (
    <Column gap="xs">
      <Txt variant="label">Sold on</Txt>
      {error ? (
        <Txt variant="small" tone="bad" role="alert">
          {error}
        </Txt>
      ) : null}
      <Row wrap role="radiogroup" aria-label="Sold on">
        {[...choices].map((market) => (
          <Chip
            key={String(market)}
            text={market ? marketById(market).name : 'Somewhere else'}
            selected={market === value}
            onPress={() => onChange(market)}
          />
        ))}
        {showsAll ? null : <Chip text="Other…" onPress={() => setShowsAll(true)} />}
      </Row>
    </Column>
  );
}
