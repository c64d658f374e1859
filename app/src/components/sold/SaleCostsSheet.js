// Asks what the seller paid to ship a sale, and for anything else.
import useAccount from '../../hooks/useAccount';
import useForm from '../../hooks/useForm';
import { centsFromText, priceProblem, textFromCents } from '../../utils/money';
import FormSheet from '../FormSheet';
import MoneyField from '../MoneyField';

export default function SaleCostsSheet({ item, onClose }) {
  const { sales } = useAccount();
  const form = useForm({
    initial: {
      shipping: textFromCents(item.soldShipping || null),
      other: textFromCents(item.soldOtherCosts || null),
    },
    problemsOf: ({ shipping, other }) => ({
      shipping: priceProblem(shipping, { optional: true }),
      other: priceProblem(other, { optional: true }),
    }),
    onSubmit: ({ shipping, other }) =>
      sales
        .setSaleCosts(item.id, { shipping: centsFromText(shipping) ?? 0, other: centsFromText(other) ?? 0 })
        .then(onClose),
  });

  return (
    <FormSheet title="Shipping and other" form={form} onClose={onClose}>
      <MoneyField
        autoFocus
        label="Shipping you paid"
        hint="Leave out what the buyer paid for."
        {...form.field('shipping')}
      />
      <MoneyField
        label="Other costs"
        hint="Packaging, cleaning, repairs or promotion."
        {...form.field('other')}
      />
    </FormSheet>
  );
}
