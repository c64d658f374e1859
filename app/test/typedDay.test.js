import { format, setHours, startOfDay } from 'date-fns';
import fc from 'fast-check';
import { dayFromText, dayProblem, momentFromText } from '../src/utils/typedDay';

const NOW = new Date(2027, 0, 8, 9, 30);

test('a day reads back the same however it is spelled', () => {
  const day = fc
    .date({ min: new Date(1990, 0, 1), max: NOW, noInvalidDate: true })
    .map((at) => setHours(startOfDay(at), 12));
  const spelling = fc.constantFrom(
    'MMM d, yyyy',
    'M/d/yy',
    'MM/dd/yyyy',
    'M-d-yyyy',
    'yyyy-MM-dd',
    ' MMMM do yyyy ',
    'd MMM yyyy',
  );
  const readsBack = (wanted, pattern) => expect(dayFromText(format(wanted, pattern), NOW)).toEqual(wanted);
  fc.assert(fc.property(day, spelling, readsBack), { seed: 8, numRuns: 500 });
});

test.each([
  ['1/8', '2027-01-08'],
  ['12/28', '2026-12-28'],
  ['sept. 3rd', '2026-09-03'],
])('%s, with no year, is the latest such day: %s', (text, day) => {
  expect(format(dayFromText(text, NOW), 'yyyy-MM-dd')).toBe(day);
});

test.each(['', 'soon', '2/30/26', '1/8/202', '7', '13/13/2026'])('%j is no date', (text) => {
  expect(dayProblem(text, NOW)).toMatch(/month, day and year/);
});

test('today is allowed and tomorrow is not', () => {
  expect(dayProblem('1/8/27', NOW)).toBeNull();
  expect(dayProblem('1/9/27', NOW)).toMatch(/earlier day/);
});

test('an unchanged day keeps its time, and today is never stored as later than now', () => {
  const stored = new Date(2027, 0, 2, 22, 15).toISOString();
  expect(momentFromText('Jan 2, 2027', stored, NOW)).toBe(stored);
  expect(momentFromText('Jan 8, 2027', stored, NOW)).toBe(NOW.toISOString());
  expect(momentFromText('Jan 3, 2027', stored, NOW)).toBe(new Date(2027, 0, 3, 12).toISOString());
});
