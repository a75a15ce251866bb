import { readFileSync } from 'node:fs';
import { addTrip } from '@/dev/seed/trips';
import { placesIn } from '@/domain/records/collections';
import { ROOT } from '@/domain/records/space';
import { version } from '@/package.json';
import { addTraceableCouple, tryEveryFeature } from '../../account/everyFeature';
import { placesOf, wholeServer } from '../../account/scan';
import { addCouple, expect, records, test } from '../support';
import { cancelPrompt, showFace } from './steps';

test('a person downloads everything, deletes the account, and no phone or server keeps a trace', async ({
  openPhone,
}) => {
  test.slow();
  const couple = await addTraceableCouple();
  const { word, maya, theo, household } = couple;
  const { traces, trip, left } = await tryEveryFeature(couple);
  const [hers, tablet, his] = await Promise.all(
    [maya, maya, theo].map((person) => openPhone(person)),
  );
  const tracesOn = async (phone) => placesOf(traces, await phone.storage());

  await his.page.goto('/together/household');
  await expect(his.testId('balance')).toContainText(`You owe ${word}$30.00`);
  await expect.poll(async () => (await tracesOn(his)).join()).toMatch(/tripExpenses/);
  expect(await tracesOn(tablet)).not.toEqual([]);

  await hers.openTab('Me');
  await hers.tap('Delete account');
  await expect(hers.text('Your subscription continues')).toBeVisible();

  await test.step('the download holds every collection, and nothing of the partner’s', async () => {
    await hers.tap(/^Download my data/);
    const [download] = await Promise.all([
      hers.page.waitForEvent('download', { timeout: 60_000 }),
      showFace(hers),
    ]);
    const text = readFileSync(await download.path(), 'utf8');
    const { spaces, signIn, purchases } = JSON.parse(text);
    const empty = [maya, household, trip]
      .flatMap(({ space }) => placesIn(space))
      .filter(({ space, collection }) => !spaces[space][collection]?.length);
    expect(empty).toEqual([]);
    expect(spaces[maya.space].giftNotes).toMatchObject([{ idea: word }]);
    expect(spaces[left.space].tripExpenses).toMatchObject([{ title: word, amount: 800 }]);
    expect([signIn, purchases.length]).toMatchObject([{ email: maya.email, apple: true }, 1]);
    expect(text).not.toMatch(new RegExp(`${theo.id}|"Vet"|"Ferry"`));
  });

  await hers.tap('Delete my account');
  await hers.tap('Delete for good');
  await cancelPrompt(hers);
  await expect(hers.text('Nobody can bring your account back')).toBeVisible();
  await hers.tap('Delete for good');
  await showFace(hers);
  await expect(hers.button('Send code')).toBeVisible({ timeout: 90_000 });

  await tablet.page.reload();
  for (const phone of [hers, tablet, his]) await expect.poll(() => tracesOn(phone)).toEqual([]);
  expect(placesOf(traces, await wholeServer())).toEqual([]);
  await expect(tablet.field('E-mail address')).toHaveValue('');

  await his.page.goto(`/together/household?id=${household.id}`);
  await expect(his.testId('balance')).toContainText(/Former partner.*\$30\.00/);
  await his.page.goto(`/trips/${trip.id}`);
  await expect(his.text('Ferry')).toBeVisible();
  await expect(his.text('$100.00')).toBeVisible();
  expect(await tracesOn(his)).toEqual([]);
});

test('a new name reaches the household and trips, and the Me tab tells what the app is', async ({
  openPhone,
}) => {
  const { maya, theo, household } = await addCouple();
  const trip = await addTrip(theo, { members: [maya] });
  const phone = await openPhone(maya);
  await phone.openTab('Me');
  await phone.tap('Change your name');
  await phone.field('Your name').fill('Maya Lin');
  await phone.tap('Save');
  await expect(phone.testId('profile')).toContainText('Maya Lin');

  await expect(phone.text(`Twopurse ${version}`)).toBeVisible();
  await phone.tap('Terms of use');
  await expect(phone.text('It holds no money')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Licenses');
  await phone.tap(/^@babel\/runtime/);
  await expect(phone.text('Permission is hereby granted')).toBeVisible();

  const namesShown = async () => [
    (await records(ROOT, 'households').get(household.id)).seats.a.name,
    (await records(ROOT, 'trips').get(trip.id)).places[1].name,
  ];
  await expect.poll(namesShown, { timeout: 60_000 }).toEqual(['Maya Lin', 'Maya Lin']);
});
