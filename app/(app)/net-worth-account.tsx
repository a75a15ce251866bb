import { useLocalSearchParams } from 'expo-router';
import { accountTypeSchema } from '@/domain/netWorth/account';
import { AccountScreen } from '@/src/components/netWorth/AccountScreen';

export default function AccountRoute() {
  const { id, type } = useLocalSearchParams<{ id?: string; type?: string }>();
  return <AccountScreen id={id} type={accountTypeSchema.catch('bank').parse(type)} />;
}
