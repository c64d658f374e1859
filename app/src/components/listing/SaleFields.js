// Condition and asking price, with the price range that was estimated for the item.
import { StyleSheet } from 'react-native';
import useTypedValue from '../../hooks/useTypedValue';
import { withField } from '../../utils/listingEdits';
import { centsFromText, priceProblem, textFromCents } from '../../utils/money';
import { FIELD_LABELS } from '../../utils/readiness';
import MoneyField from '../MoneyField';
import Row from '../Row';
import ConditionField from './ConditionField';
import Doubt from './Doubt';
import PriceRange from './PriceRange';

// Text that isn't a price is stored as none, so that an earlier amount is never posted in its place.
const AS_CENTS = {
  parse: (text) => (priceProblem(text) ? null : centsFromText(text)),
  format: textFromCents,
};

export default function SaleFields({ editor }) {
  const { item, edit } = editor;
  const price = useTypedValue(item.askingPrice, AS_CENTS, (cents) =>
    edit((latest) => withField(latest, 'askingPrice', cents)),
  );
  const isFlagged = item.needsConfirm.includes('price');
  return (
    <>
      <Row top style={isFlagged && styles.level}>
        <ConditionField editor={editor} style={styles.half} />
        <MoneyField
          label={FIELD_LABELS.price}
          flagged={isFlagged}
          error={priceProblem(price.value, { optional: true })}
          style={styles.half}
          {...price}
        />
      </Row>
      <PriceRange editor={editor} />
      <Doubt field="condition" named editor={editor} />
      <Doubt field="price" named editor={editor} />
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  // On a narrow phone the price's badge takes a line of its own.
  level: { alignItems: 'flex-end' },
});
