import { streakOn } from '@/domain/account/streak';
import { ONLY } from '@/domain/records/envelope';
import { useToday } from '../common/useToday';
import { useRecord } from '../records/useRecords';
import { useOwnSpace } from '../session/useSession';

export const useStreak = (): number =>
  streakOn(useRecord(useOwnSpace(), 'streak', ONLY), useToday());
