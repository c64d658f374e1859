// A sheet that asks for one amount and hands its cents to `onSave`.
import useForm from '../hooks/useForm';
import { centsFromText, priceProblem, textFromCents } from '../utils/money';
import FormSheet from './FormSheet';
import MoneyField from './MoneyField';

export default function AmountSheet({ title, cents, Input = MoneyField, extra, onSave, onClose, ...field }) {
  const form = useForm({
    initial: { amount: textFromCents(cents) },
    problemsOf: ({ amount }) => ({ amount: priceProblem(amount) }),
    onSubmit: ({ amount }) => onSave(centsFromText(amount)).then(onClose),
  });
  return (
    <FormSheet title={title} form={form} extra={extra} onClose={onClose}>
      <Input autoFocus {...field} {...form.field('amount')} />
    </FormSheet>
  );
}
