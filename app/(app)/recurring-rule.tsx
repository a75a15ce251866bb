import { useLocalSearchParams } from 'expo-router';
import { MissingScreen } from '@/src/components/common';
import { RuleScreen } from '@/src/components/recurring/RuleScreen';
import { useLedger } from '@/src/hooks/ledger/useLedgers';
import { useRecord } from '@/src/hooks/records/useRecords';
import { useUserId } from '@/src/hooks/session/useSession';

export default function RuleRoute() {
  const params = useLocalSearchParams<{ ledger?: string; id?: string }>();
  const [ledger, userId] = [useLedger(params.ledger), useUserId()];
  const rule = useRecord(ledger?.space, 'recurringRules', params.id);
  const editable = !params.id || (rule?.ownerId === userId && rule.ledgerId === ledger?.id);
  if (!ledger || ledger.archived || !editable) return <MissingScreen />;
  return <RuleScreen ledger={ledger} rule={rule} />;
}
