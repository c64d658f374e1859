// The stores refuse a listing field that is too long.
import fs from 'node:fs';
import path from 'node:path';

test('each field of the store listing in docs/releasing.md fits its limit', () => {
  const page = fs.readFileSync(path.join(__dirname, '../../docs/releasing.md'), 'utf8');
  const rows = [...page.matchAll(/^\| ([\w ]+?) +\| (\d+) +\| (.+?) +\|$/gm)];
  expect(rows).toHaveLength(4);
  expect(rows.filter(([, , limit, text]) => text.length > Number(limit)).map(([, field]) => field)).toEqual(
    [],
  );
});
