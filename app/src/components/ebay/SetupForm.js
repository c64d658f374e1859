// The one form behind eBay's business policies: where the seller ships from, shipping and returns.
import { RETURN_KINDS, SHIPPING_KINDS, setupProblems } from '@flipwren/common/ebay/setup';
import {
  policyOptions,
  RETURN_CHOICES,
  returnsText,
  SHIPPING_CHOICES,
  shippingText,
} from '../../content/ebayWords';
import useAccount from '../../hooks/useAccount';
import useForm from '../../hooks/useForm';
import useOnline from '../../hooks/useOnline';
import { centsFromText } from '../../utils/money';
import Button from '../Button';
import Field from '../Field';
import TitledCard from '../item/TitledCard';
import MoneyField from '../MoneyField';
import Notice from '../Notice';
import Screen from '../Screen';
import Txt from '../Txt';
import OfflineNotice from './OfflineNotice';
import OptionList from './OptionList';
import Problem from './Problem';

/** The seller's own policies, then each kind of new one that isn't among them. */
function optionsOf(policies, textOf, kinds, words) {
  const own = policyOptions(policies, textOf);
  const fresh = kinds.map((kind) => ({ value: kind, ...words[kind] }));
  return [...own, ...fresh.filter(({ text }) => !own.some((option) => option.text === text))];
}

const choicesOf = ({ postalCode, shipping, shippingCost, returns }) => ({
  postalCode,
  shipping: SHIPPING_KINDS.includes(shipping)
    ? { kind: shipping, cost: centsFromText(shippingCost) }
    : { policyId: shipping },
  returns: RETURN_KINDS.includes(returns) ? { kind: returns } : { policyId: returns },
});

export default function SetupForm({ setup, onSaved }) {
  const { ebay } = useAccount();
  const online = useOnline();
  const isFirstTime = setup.state === 'needed';
  const options = {
    shipping: optionsOf(setup.shippingPolicies, shippingText, SHIPPING_KINDS, SHIPPING_CHOICES),
    returns: optionsOf(setup.returnPolicies, returnsText, RETURN_KINDS, RETURN_CHOICES),
  };
  const form = useForm({
    initial: {
      postalCode: setup.postalCode ?? '',
      shipping: setup.shippingPolicyId ?? options.shipping[0].value,
      shippingCost: '',
      returns: setup.returnPolicyId ?? options.returns[0].value,
    },
    problemsOf: (values) => setupProblems(choicesOf(values)),
    onSubmit: (values) =>
      ebay.saveSetup(choicesOf(values)).then(onSaved, (error) => {
        // Puts eBay's refusal beside its field.
        throw error.field ? Object.assign(error, { fields: { [error.field]: error.message } }) : error;
      }),
  });

  const choice = (name, label) => (
    <>
      <OptionList
        label={label}
        options={options[name]}
        chosen={[form.values[name]]}
        onChoose={(value) => form.set(name, value)}
      />
      <Problem text={form.field(name).error} />
    </>
  );
  const footer = (
    <>
      {online ? <Notice error={form.failure} /> : <OfflineNotice />}
      {/* On a small phone this field is below the fold. */}
      <Notice tone="bad" text={form.field('shippingCost').error && 'Enter your flat shipping price.'} />
      <Button
        title={isFirstTime ? 'Save and continue' : 'Save'}
        busy={form.busy}
        disabled={!online}
        onPress={form.submit}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Notice
        tone="good"
        title={`Connected as ${setup.username}`}
        text={isFirstTime ? 'Three answers, just this once.' : 'New listings start with these settings.'}
      />
      <Field
        label="ZIP code you ship from"
        inputMode="numeric"
        autoComplete="postal-code"
        maxLength={12}
        {...form.field('postalCode')}
      />
      <TitledCard title="Shipping">
        {choice('shipping', 'Shipping')}
        {form.values.shipping === 'flat' ? (
          <MoneyField label="Flat shipping price" {...form.field('shippingCost')} />
        ) : null}
        {SHIPPING_KINDS.includes(form.values.shipping) ? (
          <Txt variant="small" tone="muted">
            You send it by USPS Ground Advantage within two business days.
          </Txt>
        ) : null}
      </TitledCard>
      <TitledCard title="Returns">{choice('returns', 'Returns')}</TitledCard>
    </Screen>
  );
}
