import { fireEvent, render, screen } from '@testing-library/react-native';
import { FormatContext } from '@/src/hooks/common/useFormat';
import { TodayContext } from '@/src/hooks/common/useToday';
import '@/src/locales';
import { createFormat } from '@/src/utils/format';
import { DateSheet } from './DateSheet';

let mockFirstWeekday = 1;
jest.mock('expo-localization', () => ({
  useCalendars: () => [{ firstWeekday: mockFirstWeekday }],
}));
jest.mock('react-native-safe-area-context', () => ({
  useSafeAreaInsets: () => ({ top: 0, bottom: 0 }),
}));
jest.mock('./Icon', () => ({ Icon: () => null }));

// Hermes cannot read a date such as "1/31/2027, 7:00:00 PM".
globalThis.Date = new Proxy(Date, {
  construct: (target, values) => Reflect.construct(target, /\//.test(values[0]) ? [NaN] : values),
});

function open(props = {}) {
  const onChange = jest.fn();
  render(
    <FormatContext value={createFormat('en-US')}>
      <TodayContext value="2027-01-31">
        <DateSheet title="Date" value={null} onChange={onChange} onClose={jest.fn()} {...props} />
      </TodayContext>
    </FormatContext>,
  );
  return onChange;
}

const tap = (label: string) => fireEvent.press(screen.getByLabelText(label));

it('picks a day of the chosen date’s month', () => {
  const onChange = open({ value: '2027-03-02' });
  fireEvent.press(screen.getByText('14'));
  expect(onChange.mock.calls).toEqual([['2027-03-14']]);
});

it('starts at today’s month, and steps by months and years', () => {
  const onChange = open();
  ['Next month', 'Next year', 'Tuesday, February 29'].forEach(tap);
  expect(onChange.mock.calls).toEqual([['2028-02-29']]);
});

it('offers no day before the earliest', () => {
  const onChange = open({ earliest: '2027-01-15' });
  ['Thursday, January 14', 'Friday, January 15'].forEach(tap);
  expect(onChange.mock.calls).toEqual([['2027-01-15']]);
});

it.each([
  [1, 'Sun', '12'],
  [2, 'Mon', '123'],
  [7, 'Sat', '1'],
])('starts the week on the phone’s day %i', (firstWeekday, name, firstWeek) => {
  mockFirstWeekday = firstWeekday;
  open();
  expect(screen.getAllByText(/^\w{3}$/, { includeHiddenElements: true })[0]).toHaveTextContent(
    name,
  );
  expect(screen.getAllByTestId('week')[0]).toHaveTextContent(firstWeek);
});
