import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { fakeReceiptReader } from '@/test/fakes/receiptReader';
import { useServices } from '../session/runtime';
import { useScanner } from './useScanner';

jest.mock('../session/runtime', () => ({ useServices: jest.fn() }));
jest.mock('../common/useFormat', () => ({ useFormat: () => ({ locale: 'en-US' }) }));
jest.mock('../common/useToday', () => ({ useToday: () => '2027-03-20' }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
// A picture here is named by its size.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      let [width, height] = uri.split('x').map(Number);
      const context = {
        resize(size) {
          [width, height] = [size.width, Math.round((height * size.width) / width)];
          return context;
        },
        renderAsync: async () => ({
          width,
          height,
          saveAsync: async ({ format }) => ({ uri: `${width}x${height}.${format}` }),
        }),
      };
      return context;
    },
  },
}));

const RECEIPT = ['Corner Market', '2027-03-18', 'TOTAL $23.40', 'CASH $50.00'];

function open(rows, currency = 'USD') {
  jest.mocked(useServices).mockReturnValue({ receiptReader: fakeReceiptReader(rows) } as never);
  const queries = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  const onScanned = jest.fn();
  const { result, unmount } = renderHook(() => useScanner(currency, onScanned), {
    wrapper: (props) => <QueryClientProvider client={queries} {...props} />,
  });
  async function scansAfter(step) {
    await act(async () => step(result.current));
    await waitFor(() => expect(queries.isMutating()).toBe(0));
    return onScanned.mock.calls.flat();
  }
  return { scansAfter, unmount };
}

const photographing = (uri) => (scanner) => scanner.from(async () => ({ uri }));

beforeAll(() => jest.useFakeTimers());

it.each([
  ['3000x4000', '1600x2133.jpeg'],
  ['4000x3000', '2133x1600.jpeg'],
  ['800x6000', '800x6000.jpeg'],
])('reads a photo of %s as %s, with $ as the ledger’s dollar', async (uri, photoUri) => {
  const prefill = { amount: '23.40', currency: 'CAD', payee: 'Corner Market', date: '2027-03-18' };
  expect(await open(RECEIPT, 'CAD').scansAfter(photographing(uri))).toEqual([
    { photoUri, prefill },
  ]);
});

it.each([
  ['recognition fails', new Error('No model')],
  ['there is no total', ['Keep off the grass']],
])('fills in nothing when %s', async (_, rows) => {
  expect(await open(rows).scansAfter(photographing('900x900'))).toMatchObject([{ prefill: null }]);
});

it('reports a camera that gives no picture', async () => {
  const failing = (scanner) => scanner.from(() => Promise.reject(new Error('Camera closed')));
  expect(await open(RECEIPT).scansAfter(failing)).toEqual([{ photoUri: null, prefill: null }]);
});

it('reports nothing when the library is closed without a choice', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await open(RECEIPT).scansAfter((scanner) => scanner.fromLibrary())).toEqual([]);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: ['images'] });
});

it('drops a result that comes after the scanner was closed', async () => {
  const { scansAfter, unmount } = open(RECEIPT);
  unmount();
  expect(await scansAfter(photographing('900x900'))).toEqual([]);
});
