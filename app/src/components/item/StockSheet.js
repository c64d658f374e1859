// Edits an item's cost, bin and purchase date.
import useAccount from '../../hooks/useAccount';
import useForm from '../../hooks/useForm';
import { fullDate } from '../../services/formats';
import { centsFromText, priceProblem, textFromCents } from '../../utils/money';
import { dayProblem, momentFromText } from '../../utils/typedDay';
import Field from '../Field';
import FormSheet from '../FormSheet';
import MoneyField from '../MoneyField';
import DayField from './DayField';

export default function StockSheet({ item, onClose }) {
  const { sales } = useAccount();
  const form = useForm({
    initial: {
      cost: textFromCents(item.cost),
      bin: item.bin,
      day: item.purchasedAt ? fullDate(item.purchasedAt) : '',
    },
    problemsOf: ({ cost, day }) => ({
      cost: priceProblem(cost),
      day: day.trim() && dayProblem(day, new Date()),
    }),
    onSubmit: ({ cost, bin, day }) =>
      sales
        .setStockDetails(item.id, {
          cost: centsFromText(cost),
          bin: bin.trim(),
          purchasedAt: day.trim() ? momentFromText(day, item.purchasedAt, new Date()) : null,
        })
        .then(onClose),
  });

  return (
    <FormSheet title="Stock details" form={form} onClose={onClose}>
      <MoneyField label="What you paid" {...form.field('cost')} />
      <Field
        label="Bin"
        placeholder="Such as 4 or Shelf A"
        autoCorrect={false}
        maxLength={60}
        {...form.field('bin')}
      />
      <DayField label="Date bought" {...form.field('day')} />
    </FormSheet>
  );
}
