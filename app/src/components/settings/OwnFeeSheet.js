// Enters or clears the seller's own fee for one marketplace.
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import useForm from '../../hooks/useForm';
import { centsFromText, priceProblem, textFromCents } from '../../utils/money';
import { percentFromText } from '../../utils/profit';
import Button from '../Button';
import Field from '../Field';
import FormSheet from '../FormSheet';
import MoneyField from '../MoneyField';
import Notice from '../Notice';

export default function OwnFeeSheet({ market, ownFee, onClose }) {
  const { preferences } = useAccount();
  const save = (fee) => preferences.setOwnFee(market.id, fee).then(onClose);
  const clear = useAction(() => save(null), { inline: true });
  const rate = ownFee ?? market;
  const form = useForm({
    initial: { percent: String(rate.percent), fixed: textFromCents(rate.fixed) },
    problemsOf: ({ percent, fixed }) => ({
      percent: percentFromText(percent) === null ? 'Enter a percentage from 0 to 100.' : null,
      fixed: priceProblem(fixed, { optional: true }),
    }),
    onSubmit: ({ percent, fixed }) =>
      save({ percent: percentFromText(percent), fixed: centsFromText(fixed) ?? 0 }),
  });

  return (
    <FormSheet
      title={`Your ${market.name} fee`}
      form={form}
      extra={ownFee ? <Button variant="link" title="Use the published rates" onPress={clear.run} /> : null}
      onClose={onClose}
    >
      <Field label="Percent of the price" inputMode="decimal" selectTextOnFocus {...form.field('percent')} />
      <MoneyField
        label="Fixed fee per sale"
        hint="Your fee applies at every price."
        {...form.field('fixed')}
      />
      <Notice error={clear.error} />
    </FormSheet>
  );
}
