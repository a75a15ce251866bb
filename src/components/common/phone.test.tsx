import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet, Text, View } from 'react-native';
import { TYPE } from '@/src/constants/theme';
import { CoverContext } from '@/src/hooks/lock/useCover';
import { FittedText } from './FittedText';
import { Notice } from './Notice';
import { Overlay } from './Overlay';
import { FieldError } from './TextField';

const onIos = Platform.OS === 'ios';
jest.useFakeTimers();
jest.mock('./Icon', () => ({ Icon: () => null }));

it('gives shrinking text no fixed line height on iOS', () => {
  render(<FittedText variant="hero">$12.50</FittedText>);
  const { lineHeight } = StyleSheet.flatten(screen.getByText('$12.50').props.style);
  expect(lineHeight).toBe(onIos ? undefined : TYPE.hero.lineHeight);
});

it('opens an overlay at once, but on iOS lets the one that it replaces leave first', () => {
  const overlay = (name: string) => (
    <Overlay key={name} label={name} onRequestClose={jest.fn()}>
      <Text>{name}</Text>
    </Overlay>
  );
  render(overlay('Menu'), { wrapper: View });
  expect(screen.getByText('Menu')).toBeOnTheScreen();

  screen.rerender(overlay('Delete?'));
  expect(screen.queryByText('Delete?') === null).toBe(onIos);
  act(() => jest.runAllTimers());
  expect(screen.getByText('Delete?')).toBeOnTheScreen();
});

it('has errors read out, and nothing from behind the lock', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  render(
    <>
      <FieldError message="Enter an amount." />
      <Notice tone="danger" message="You are offline." />
      <Notice message="A standing hint." />
      <CoverContext value={<Text>Locked</Text>}>
        <FieldError message="Only $40.00 is saved." />
      </CoverContext>
    </>,
  );
  expect(announce.mock.calls.map(([words]) => words)).toEqual(
    onIos ? ['Enter an amount.', 'You are offline.'] : [],
  );
  expect(screen.getByText('Enter an amount.')).toHaveProp('accessibilityLiveRegion', 'polite');
});
