// Importing a spreadsheet into a phone's stock.
import { settle } from './support/phone';
import { importCsv, pickedFile, previewCsv, put, startFilesPhone, stockOf } from './support/stockFiles';

const titlesOf = (phone) => stockOf(phone).map(({ title }) => title);

describe('import', () => {
  test('like rows are separate items, and a later import adds only what is new', async () => {
    const phone = await startFilesPhone();
    await importCsv(phone, 'Title,Cost,Price\nTee,2,10\nTee,2,10\nHat,3,12');
    await put(phone, 'items', [{ ...stockOf(phone)[0], title: 'Band tee', cost: 250 }]);
    await phone.restart();
    await importCsv(phone, 'PRICE;ITEM;PAID\n9;hat;3,00\n10;Tee;2\n10;Tee;2\n10;Tee;2');
    expect(titlesOf(phone).sort()).toEqual(['Band tee', 'Hat', 'Tee', 'Tee']);
  });

  test('of two like rows, the one that was mended is the one added', async () => {
    const phone = await startFilesPhone();
    const sheet = (price) => `Title,Cost,Price\nTee,2,${price}\nTee,2,10`;
    await importCsv(phone, sheet('thirty'));
    await importCsv(phone, sheet('30'));
    expect(stockOf(phone).map(({ askingPrice }) => askingPrice)).toEqual([1000, 3000]);
  });

  test('filling in a missing cost makes no new item, though a like one at another cost is new', async () => {
    const phone = await startFilesPhone();
    await importCsv(phone, 'Title,Cost\nTee,\nHat,3');
    expect((await previewCsv(phone, 'Title,Cost\nTee,2\nHat,4')).fresh).toMatchObject([{ title: 'Hat' }]);
  });

  test('other answers the second time duplicate nothing', async () => {
    const phone = await startFilesPhone();
    const sheet = 'Title,Cost,Qty,Date\nSock,10,2,3/11/2024';
    await importCsv(phone, sheet, { dateOrder: 'dayFirst', costOf: 'lot' });
    await importCsv(phone, sheet, { dateOrder: 'monthFirst', costOf: 'each' });
    expect(stockOf(phone)).toHaveLength(2);
  });

  test('a sale with no fee gets the estimate at the seller’s own rate, and raises no reminder', async () => {
    const phone = await startFilesPhone();
    await phone.account.preferences.setOwnFee('ebay', { percent: 13.25, fixed: 30 });
    await importCsv(
      phone,
      'Title,Listed on,Sold for,Sold date,Sold on\nHat,eBay/Depop,40,3/14/24,eBay\nCap,,9,3/14/24,Cash',
    );
    await settle();
    expect(stockOf(phone)).toMatchObject([
      { soldFee: 560, soldFeeIsEstimate: true },
      { soldFee: 0, soldMarket: null },
    ]);
    expect(await phone.services.reminders.pending()).toEqual([]);
  });

  test('a preview saves nothing, and an import that fails part of the way can be finished', async () => {
    const phone = await startFilesPhone();
    const sheet = `Title,Cost\n${'Tee,2\n'.repeat(600)}`;
    await previewCsv(phone, sheet);
    expect(stockOf(phone)).toEqual([]);
    let writes = 0;
    phone.services.storage.failsWrite = () => ++writes === 2;
    await expect(importCsv(phone, sheet)).rejects.toMatchObject({ code: 'NOT_SAVED' });
    expect((await importCsv(phone, sheet)).fresh).toHaveLength(350);
    expect(stockOf(phone)).toHaveLength(600);
  });

  test('a file over 20 MB is refused unread', async () => {
    const { account } = await startFilesPhone();
    const file = Object.assign(pickedFile(''), { size: 20 * 1024 * 1024 + 1 });
    await expect(account.stockFiles.readCsv({ file })).rejects.toThrow('over 20 MB');
    expect(file).toMatchObject({ longestRead: 0, closed: true });
  });

  test('letters that straddle two reads of the file stay whole', async () => {
    const { items, problems } = await previewCsv(
      await startFilesPhone(),
      `Title\n${`${'服'.repeat(200)}\n`.repeat(700)}`,
    );
    expect([items.length, problems]).toEqual([700, []]);
  });
});
