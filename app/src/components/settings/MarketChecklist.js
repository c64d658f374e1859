// The 11 marketplaces, each with a tick.
import { StyleSheet } from 'react-native';
import { MARKET_IDS, MARKETS } from '@flipwren/common/markets';
import { Spacing } from '../../constants/theme';
import Card from '../Card';
import CheckRow from '../CheckRow';
import Divided from '../Divided';

export default function MarketChecklist({ chosen, onChange }) {
  const set = (market, checked) =>
    onChange(MARKET_IDS.filter((id) => (id === market ? checked : chosen.includes(id))));
  return (
    <Card flush>
      <Divided>
        {MARKETS.map(({ id, longName, caution }) => (
          <CheckRow
            key={id}
            text={longName}
            note={chosen.includes(id) && caution}
            noteTone="warning"
            checked={chosen.includes(id)}
            onChange={(checked) => set(id, checked)}
            style={styles.row}
          />
        ))}
      </Divided>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: Spacing.md },
});
