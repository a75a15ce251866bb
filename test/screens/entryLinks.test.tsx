import { useRoute } from '@react-navigation/native';
import { renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import * as nativeIntent from '@/app/+native-intent';

const Params = () => <Text>{JSON.stringify(useRoute().params)}</Text>;

it.each([
  ['twopurse://add', '100% Juice'],
  ['twopurse:///add', 'M&S #1 + more'],
  ['twopurse://Add/', '50%25 寿司'],
])('hands %s the payee "%s" as it was written', async (link, payee) => {
  renderRouter({ index: () => null, add: Params, '+native-intent': nativeIntent as never }, {
    initialUrl: `${link}?amount=6&payee=${encodeURIComponent(payee)}`,
  });
  expect(await screen.findByText(JSON.stringify({ amount: '6', payee }))).toBeTruthy();
});
