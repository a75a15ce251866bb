import { useRoute } from '@react-navigation/native';
import { renderRouter, screen } from 'expo-router/testing-library';
import { Linking, Text } from 'react-native';
import * as nativeIntent from '@/app/+native-intent';

const Params = () => <Text>{JSON.stringify(useRoute().params)}</Text>;
const routes = { index: () => null, add: Params, '+native-intent': nativeIntent as never };

/** The router's own `initialUrl` would skip the handling that a link from the system gets. */
function launchWith(url: string) {
  jest.requireMock('expo-linking').getLinkingURL = () => url;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  renderRouter(routes, { initialUrl: null });
}

it.each([
  ['twopurse://add', '100% Juice'],
  ['twopurse:///add', 'M&S #1 + more'],
  ['twopurse://Add/', '50%25 寿司'],
])('hands %s the payee "%s" as it was written', async (link, payee) => {
  launchWith(`${link}?amount=6&payee=${encodeURIComponent(payee)}`);
  expect(await screen.findByText(JSON.stringify({ amount: '6', payee }))).toBeTruthy();
});
