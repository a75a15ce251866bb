import { addSubLedger } from '@/dev/seed/budgets';
import { addMerchantRules } from '@/dev/seed/capture';
import { grantPlus } from '@/dev/seed/plus';
import { lines } from '@/test/csv/read';
import { addCouple, addEntries, addPerson, expect, records, test } from '../support';
import { chooseFile, exportLedger, startImportFunction, untilImportsAre } from './csvSteps';

test.beforeAll(startImportFunction);

test('acceptance 12: an export restores every entry after its ledger is deleted', async ({
  openPhone,
}) => {
  const maya = await addPerson('Maya');
  const studio = await addSubLedger(maya, 'Studio');
  const fare = { cost: '3.20', payee: 'Metro', category: 'transport', date: '2025-05-02' };
  const inEuros = { amount: -10_000, currency: 'EUR', fxRate: '1.1', rateSource: 'typed' } as const;
  await addEntries(maya, studio, [
    fare,
    fare,
    { cost: '12.50', payee: '=2+3', note: '寿司, café\nsecond line', date: '2025-05-03' },
    { cost: '45', kind: 'refund', payee: 'Kiln hire', date: '2025-05-04' },
    { cost: '110', ...inEuros, payee: 'Glazes', date: '2025-05-05' },
  ]);
  await addEntries(maya, maya.personal, [{ cost: '1', payee: 'Elsewhere', date: '2025-04-01' }]);

  const phone = await openPhone(maya);
  await phone.page.goto('/export');
  await phone.tap('Unlock with Plus');
  await expect(phone.page).toHaveURL(/upgrade\?feature=csv/);
  await grantPlus(maya);
  const file = await exportLedger(phone, /^Studio USD · 5 entries/);
  const rows = [
    '2025-05-02,-3.20,USD,Transport,Metro,,expense,',
    '2025-05-02,-3.20,USD,Transport,Metro,,expense,',
    `2025-05-03,-12.50,USD,Other,'=2+3,"寿司, café\nsecond line",expense,`,
    '2025-05-04,45.00,USD,Other,Kiln hire,,refund,',
    '2025-05-05,-100.00,EUR,Other,Glazes,,expense,1.1 USD',
    '',
  ];
  const header = '\ufeffdate,amount,currency,category,payee,note,kind,rate';
  expect(file.toString().split('\r\n')).toEqual([header, ...rows]);

  await phone.page.goto(`/ledgers/${studio.id}`);
  await phone.tap('Delete ledger');
  await phone.text(/^Its 5 entries/).waitFor();
  await phone.tap('Delete ledger');
  await phone.testId('ledger-card').waitFor();

  await chooseFile(phone, file);
  await phone.tap('Import 5 entries');
  await expect(phone.testId('entry-row')).toHaveText([
    /Glazes.*−\$110\.00/,
    /Kiln hire.*\+\$45\.00/,
    /[^']=2\+3/,
    /Metro/,
    /Metro/,
  ]);
  const again = await exportLedger(phone, /^Personal USD · 6 entries/);
  expect(again.toString().split('\r\n').slice(2)).toEqual(rows);

  await chooseFile(phone, file);
  await expect(phone.testId('import-summary')).toHaveText('Nothing newAlready in this ledger5');
  await expect(phone.button('Nothing to import')).toBeDisabled();
});

test('a statement is checked, survives a restart, is undone and imports again', async ({
  openPhone,
}) => {
  const maya = await addPerson('Maya');
  await Promise.all([grantPlus(maya), addMerchantRules(maya, { noodle: 'dining' })]);
  const statement = lines(
    'Date,Description,Category,Amount,Branch',
    '03/04/2025,NOODLE HOUSE,,18.90,Quayside',
    '03/04/2025,PET PANTRY,Pets,41.10,Old Town',
    'soon,LAUNDRY,,7.00,Quayside',
  );
  const phone = await openPhone(maya, { locale: 'en-CA' });
  const summary = phone.testId('import-summary');

  await chooseFile(phone, '%PDF-1.7');
  await expect(phone.text(/^This isn’t a CSV file/)).toBeVisible();
  await chooseFile(phone, statement);
  await expect(phone.button('Import 2 entries')).toBeDisabled();
  await expect(phone.testId('import-question')).toHaveCount(2);
  await phone.tap('Apr 3, 2025');
  await phone.tap(/^(Yes|Purchases)$/);
  await expect(summary).toContainText(/Apr 3, 2025Money out−US\$60\.00.*New categories1/);
  await expect(phone.testId('skipped-row')).toContainText('“soon” isn’t a date.Line 4');

  const swap = phone.page.getByRole('switch');
  await swap.click();
  await expect(summary).toContainText('Money in+US$60.00');
  await swap.click();
  await phone.tap(/^Columns/);
  await phone.tap(/^Branch/);
  await phone.choose('Note');
  await phone.tap('Done');
  const expected = [/NOODLE HOUSEDining · Quayside/, /PET PANTRYPets · Old Town/];
  await expect(phone.testId('sample-entry')).toHaveText(expected);

  await phone.goOffline();
  await phone.tap('Import 2 entries');
  await expect(phone.text(/^Can’t reach Twopurse/)).toBeVisible();
  await phone.goOnline();

  const writes = /documents:commit/;
  await phone.page.route(writes, (route) => route.abort());
  await phone.tap('Import 2 entries');
  await expect(phone.text('Imported 2 entries. Skipped 1 row.')).toBeVisible();
  await phone.page.reload();
  await expect(phone.testId('entry-row')).toHaveText([...expected].reverse());
  await expect(phone.testId('import-progress')).toContainText('0 of 2');
  await phone.page.unroute(writes);
  await phone.page.goto('/import');
  await untilImportsAre(maya, ['closed']);

  await phone.tap('Undo the import of statement.csv');
  await phone.tap('Undo import');
  await expect(phone.testId('past-import')).toContainText('Undone');
  await chooseFile(
    phone,
    lines('date,amount,payee,note', '2025-04-03,-18.90,NOODLE HOUSE,Quayside'),
  );
  await phone.tap('Import 1 entry');
  await expect(phone.testId('entry-row')).toHaveText([expected[0]]);
});

test('a Splitwise file ends at its own balance, with one event each way', async ({ openPhone }) => {
  const { maya, theo, household } = await addCouple();
  await grantPlus(maya);
  const splitwise = lines(
    'Date,Description,Category,Cost,Currency,Maya Lind,Theo Brandt',
    '2025-03-02,Dinner,Dining out,100.00,USD,40.00,-40.00',
    '2025-03-03,Power,Utilities,30.00,USD,-15.00,15.00',
    '2025-03-06,Theo paid Maya,Payment,10.00,USD,-10.00,10.00',
    '2025-03-31,Total balance, , ,USD,15.00,-15.00',
  );
  const [phone, theirs] = await Promise.all([openPhone(maya), openPhone(theo)]);
  await theirs.openTab('Together');

  await chooseFile(phone, splitwise);
  await expect(phone.testId('import-summary')).toContainText(/between you1.*Theo will see/);
  await phone.tap('Import 2 entries');
  await expect(phone.testId('entry-row')).toHaveText([/Theo paid/, /Dining out · You paid/]);
  await expect(theirs.testId('balance')).toContainText('You owe Maya$15.00');

  await chooseFile(phone, splitwise);
  await expect(phone.button('Nothing to import')).toBeDisabled();
  await phone.tap('Back');
  await phone.tap(/^Undo the import/);
  await phone.tap('Undo import');
  await untilImportsAre(maya, ['undone']);
  await expect(theirs.testId('balance')).toContainText('$0.00');
  await theirs.page.goto('/together/activity');
  await expect(theirs.testId('event')).toHaveText([
    /Maya undid an import of 2 entries/,
    /Maya imported 2 entries/,
    /You joined/,
  ]);
  expect(await records(household.space, 'activity').list()).toHaveLength(3);
});

test('export and import both wait for a ledger’s whole history', async ({ openPhone }) => {
  const maya = await addPerson('Maya');
  await grantPlus(maya);
  await addEntries(maya, maya.personal, [{ cost: '4', payee: 'Kiosk', date: '2025-04-03' }]);
  const phone = await openPhone(maya);
  const cursors = async () => (await phone.storage()).find(([key]) => key.includes('|cursors|'));
  await expect.poll(async () => (await cursors())?.[1]).toMatch(/:entries":{[^}]*"all"/);

  // As a new phone that lost its connection after the latest months.
  await phone.goOffline();
  await phone.page.goto('/export');
  await phone.button('Export 1 entry').waitFor();
  await phone.page.evaluate(
    ([key, text]) =>
      new Promise((resolve) => {
        const opening = indexedDB.open('twopurse');
        opening.onsuccess = () => {
          const writing = opening.result.transaction('values', 'readwrite');
          writing
            .objectStore('values')
            .put(text.replace(/(:entries":{[^}]*)"all"/, '$1"recent"'), key);
          writing.oncomplete = resolve;
        };
      }),
    await cursors(),
  );

  await phone.page.reload();
  await expect(phone.text(/haven’t all reached this phone/)).toBeVisible();
  await expect(phone.button('Export')).toBeDisabled();
  await chooseFile(phone, lines('date,amount,payee', '2025-04-03,-4,Kiosk', '2025-04-04,-5,Bus'));
  await expect(phone.button('Import')).toBeDisabled();
  await phone.goOnline();
  await expect(phone.button('Import 1 entry')).toBeEnabled();
});
