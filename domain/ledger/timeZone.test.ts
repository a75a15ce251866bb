import { ledgerSetupSchema, privateLedgerSchema } from './ledger';

afterEach(() => jest.restoreAllMocks());

it('lets a phone edit a ledger in a time zone that its engine does not know', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
    throw new RangeError('Incorrect timeZone information provided');
  });
  const ledger = {
    kind: 'personal',
    name: '',
    currency: 'INR',
    timeZone: 'Asia/Kolkata',
    monthStartDay: 25,
    archived: false,
  };
  expect(privateLedgerSchema.parse(ledger)).toEqual(ledger);
});

it('makes no ledger in a time zone that the server does not know', () => {
  expect(ledgerSetupSchema.shape.timeZone.safeParse('Mars/Olympus').success).toBe(false);
});
