import { act, render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text } from 'react-native';
import { CoverContext } from '@/src/hooks/lock/useCover';
import { Overlay } from './Overlay';

jest.useFakeTimers();

const stacked = (cover = null) => (
  <CoverContext value={cover}>
    <Overlay label="Entry" onRequestClose={jest.fn()}>
      <Overlay label="Receipt" onRequestClose={jest.fn()}>
        <Text>Photo</Text>
      </Overlay>
    </Overlay>
  </CoverContext>
);

it('never stacks two modals on iOS, and covers the upper layer too', () => {
  render(stacked());
  act(() => jest.runAllTimers());
  expect(screen.getByText('Photo')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);

  screen.rerender(stacked(<Text>Locked</Text>));
  expect(screen.queryByText('Photo')).toBeNull();
  expect(screen.getAllByText('Locked', { includeHiddenElements: true })).toHaveLength(2);
});
