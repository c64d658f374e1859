// Asks for a sale's price, marketplace and date, to record it or to correct it, and shows the profit as it goes.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import useForm from '../../hooks/useForm';
import useSettings from '../../hooks/useSettings';
import { dayName, fullDate } from '../../services/formats';
import { centsFromText, priceProblem, textFromCents } from '../../utils/money';
import { obviousMarket, soldProfit, withEnteredSale } from '../../utils/sales';
import { dayProblem, momentFromText } from '../../utils/typedDay';
import Button from '../Button';
import FormSheet from '../FormSheet';
import DayField from '../item/DayField';
import MoneyField from '../MoneyField';
import Profit from '../Profit';
import Row from '../Row';
import Txt from '../Txt';
import SoldOnChoice from './SoldOnChoice';

const problemsOf = ({ price, market, day }) => ({
  price: priceProblem(price),
  market: market === undefined ? 'Choose where it sold.' : null,
  day: dayProblem(day, new Date()),
});

export default function SaleSheet({ title, item, onSave, onClose }) {
  const settings = useSettings();
  const [openedAt] = useState(() => new Date());
  const [showsDay, setShowsDay] = useState(Boolean(item.soldAt));
  const saleOf = ({ price, market, day }) => ({
    price: centsFromText(price),
    market,
    at: momentFromText(day, item.soldAt, new Date()),
  });
  const form = useForm({
    initial: {
      price: textFromCents(item.soldPrice ?? item.askingPrice),
      market: obviousMarket(item, settings),
      day: fullDate(item.soldAt ?? openedAt),
    },
    problemsOf,
    onSubmit: (values) => onSave(saleOf(values)),
  });
  const complete = !Object.values(problemsOf(form.values)).some(Boolean);

  return (
    <FormSheet title={title} form={form} saveTitle="Save sale" onClose={onClose}>
      <MoneyField label="Sale price" autoFocus={!item.soldAt} {...form.field('price')} />
      <SoldOnChoice
        item={item}
        value={form.values.market}
        error={form.field('market').error}
        onChange={(market) => form.set('market', market)}
      />
      {showsDay ? <DayField label="Date sold" {...form.field('day')} /> : null}
      <Row spread wrap>
        {showsDay ? null : (
          <Button
            variant="link"
            icon="calendar-outline"
            title={dayName(openedAt)}
            label={`${dayName(openedAt)}: change the date`}
            onPress={() => setShowsDay(true)}
            style={styles.day}
          />
        )}
        {complete ? (
          <Txt tone="muted">
            Profit <Profit cents={soldProfit(withEnteredSale(item, saleOf(form.values), settings))} />
          </Txt>
        ) : null}
      </Row>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  day: { marginLeft: -Spacing.sm },
});
