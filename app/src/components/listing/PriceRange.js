// The range that the item should sell for, which the seller can correct.
import { useState } from 'react';
import useForm from '../../hooks/useForm';
import { shortDollars } from '../../services/formats';
import { withPriceRange } from '../../utils/listingEdits';
import { centsFromText, priceProblem, textFromCents } from '../../utils/money';
import Button from '../Button';
import Column from '../Column';
import FormSheet from '../FormSheet';
import MoneyField from '../MoneyField';
import Row from '../Row';
import Txt from '../Txt';

function RangeSheet({ editor: { item, edit }, onClose }) {
  const form = useForm({
    initial: { from: textFromCents(item.priceMin), to: textFromCents(item.priceMax) },
    problemsOf: ({ from, to }) => ({ from: priceProblem(from), to: priceProblem(to) }),
    onSubmit: ({ from, to }) =>
      edit((latest) => withPriceRange(latest, [from, to].map(centsFromText))).then(onClose),
  });
  return (
    <FormSheet title="Price range" form={form} onClose={onClose}>
      <MoneyField label="Low end" {...form.field('from')} />
      <MoneyField label="High end" {...form.field('to')} />
    </FormSheet>
  );
}

export default function PriceRange({ editor }) {
  const [editing, setEditing] = useState(false);
  const { priceMin, priceMax } = editor.item;
  if (priceMin == null || priceMax == null) return null;
  return (
    <Row>
      <Column grow>
        <Txt variant="small" tone="muted">
          Estimated to sell for {shortDollars(priceMin)} to {shortDollars(priceMax)}.
        </Txt>
      </Column>
      <Button variant="link" small title="Edit range" onPress={() => setEditing(true)} />
      {editing ? <RangeSheet editor={editor} onClose={() => setEditing(false)} /> : null}
    </Row>
  );
}
