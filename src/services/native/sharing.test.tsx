import { shareAsync } from 'expo-sharing';
import { disk } from '@/test/fakes/fileSystem';
import { sharing } from './sharing';

jest.mock('expo-file-system', () => jest.requireActual('@/test/fakes/fileSystem').fileSystem);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.useFakeTimers();

const share = (name = 'Personal.csv') => sharing.share({ name, type: 'text/csv', content: 'a,b' });

it('keeps only the last file, under a name that cannot leave its folder', async () => {
  await share();
  await share('../Trip #1.csv');
  expect(shareAsync).toHaveBeenLastCalledWith('cache/shared/..-Trip-1.csv', {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
  expect([...disk]).toEqual(['cache/shared', 'cache/shared/..-Trip-1.csv']);
  await sharing.clear();
  expect([...disk]).toEqual([]);
});

it('finishes though the share sheet never answers', async () => {
  jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => undefined));
  const finished = jest.fn();
  void share().then(finished);
  await jest.runAllTimersAsync();
  expect(finished).toHaveBeenCalled();
});

it('fails when the share sheet cannot open', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No window'));
  await expect(share()).rejects.toThrow('No window');
});
