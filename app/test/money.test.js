import fc from 'fast-check';
import { centsFromText, moneyFormats, priceProblem, textFromCents } from '../src/utils/money';
import { afterKey } from '../src/utils/pricePad';

const cents = fc.integer({ min: 0, max: 10_000_000 });

test.each([
  ['7.99', 799],
  ['$1,200', 120_000],
  ['7,99', 799],
  ['.5', 50],
  ['7.', 700],
  ['0', 0],
  ['  $ 3 ', 300],
  ['1,200.50', 120_050],
  ['1.200,50', 120_050],
  ['1\u00a0200,50 $', 120_050],
  ['US$5', 500],
  ['5 USD', 500],
  ['５．２５', 525],
  ['99¢', 99],
  ['19.99', 1999],
  ['1.15', 115],
])('%j is %i cents', (text, expected) => expect(centsFromText(text)).toBe(expected));

test.each([
  '',
  '  ',
  '$',
  '.',
  'free',
  '-5',
  '1.234',
  '0,500',
  '1,20,0',
  '1e3',
  '€5',
  '3 4',
  '9'.repeat(30),
  null,
])('%j is no amount', (text) => expect(centsFromText(text)).toBeNull());

test('an amount reads back from the way any of these locales shows it', () => {
  const formats = ['en-US', 'en-GB', 'de-DE', 'de-CH', 'pt-BR', 'es-MX'].map(moneyFormats);
  const readsBack = (amount) => {
    expect(centsFromText(textFromCents(amount))).toBe(amount);
    formats.forEach(({ dollars }) => expect(centsFromText(dollars(amount))).toBe(amount));
  };
  fc.assert(fc.property(cents, readsBack), { seed: 1 });
});

test('a price runs from $0 to $100,000 and is never empty', () => {
  expect(['0', '100,000'].map((text) => priceProblem(text))).toEqual([null, null]);
  expect(priceProblem('100000.01')).toMatch('up to $100,000');
  expect(priceProblem(' ')).toBe('Enter an amount.');
  expect(priceProblem(' ', { optional: true })).toBeNull();
});

test('a loss has a minus sign and whole dollars may drop their cents', () => {
  const { dollars, shortDollars, signedDollars } = moneyFormats('en-US');
  expect([dollars(-584), shortDollars(3800), shortDollars(3850), signedDollars(1), signedDollars(0)]).toEqual(
    ['−$5.84', '$38', '$38.50', '+$0.01', '$0.00'],
  );
});

test('the price pad can only type an amount', () => {
  const typed = (keys) => keys.reduce(afterKey, '');
  expect(typed([...'007..999'])).toBe('7.99');
  expect(typed([...'.5'])).toBe('0.5');
  const keys = fc.array(fc.constantFrom(...'0123456789.', 'delete'), { maxLength: 20 });
  fc.assert(
    fc.property(keys, (pressed) => typed(pressed) === '' || centsFromText(typed(pressed)) !== null),
    { seed: 2 },
  );
});
