// Corrects a check's name, tag price and likely price. Everything is recomputed on the phone.
import { useState } from 'react';
import { marketById } from '@flipwren/common/markets';
import useAccount from '../../hooks/useAccount';
import useForm from '../../hooks/useForm';
import useSettings from '../../hooks/useSettings';
import { correctionOf, nameOf } from '../../utils/checks';
import { centsFromText, priceProblem, textFromCents } from '../../utils/money';
import { likelyPrice } from '../../utils/outlook';
import ChipChoice from '../ChipChoice';
import Field from '../Field';
import FormSheet from '../FormSheet';
import MoneyField from '../MoneyField';

export default function CorrectionSheet({ check, best, onClose }) {
  const { checks } = useAccount();
  const { marketplaces } = useSettings();
  const [pricing] = useState(!check.estimate);
  const form = useForm({
    initial: {
      name: nameOf(check) ?? '',
      tagPrice: textFromCents(check.tagPrice),
      market: best?.market ?? marketplaces[0],
      price: textFromCents(best?.price),
    },
    problemsOf: ({ tagPrice, price }) => ({
      tagPrice: priceProblem(tagPrice),
      price: priceProblem(price, { optional: true }),
    }),
    onSubmit({ name, tagPrice, market, price }) {
      const entered = { name, market, tagPrice: centsFromText(tagPrice), price: centsFromText(price) };
      return checks.update(check.id, (latest) => correctionOf(latest, entered)).then(onClose);
    },
  });
  const { market, price } = form.values;

  // A price that the user hasn't touched follows the marketplace they pick.
  function pickMarket(next) {
    if (check.estimate && price === textFromCents(likelyPrice(check, market)))
      form.set('price', textFromCents(likelyPrice(check, next)));
    form.set('market', next);
  }

  return (
    <FormSheet title={pricing ? 'Your own price' : 'Correct this check'} form={form} onClose={onClose}>
      <MoneyField
        label={`Likely price on ${marketById(market).name}`}
        autoFocus={pricing}
        {...form.field('price')}
      />
      {marketplaces.length > 1 ? (
        <ChipChoice
          label="Marketplace"
          options={Object.fromEntries(marketplaces.map((id) => [id, marketById(id).name]))}
          value={market}
          onChange={pickMarket}
        />
      ) : null}
      <MoneyField label="Tag price" {...form.field('tagPrice')} />
      <Field label="Name" maxLength={120} {...form.field('name')} />
    </FormSheet>
  );
}
