import { memo, useEffect, useState } from 'react';
import { usePhotoUpkeep } from '@/src/hooks/capture/usePhotoUpkeep';
import { useQuickActions } from '@/src/hooks/capture/useQuickActions';
import { usePendingRates } from '@/src/hooks/fx/usePendingRates';
import { useImportUpkeep } from '@/src/hooks/imports/useImportUpkeep';
import { useSnapshotUpkeep } from '@/src/hooks/netWorth/useSnapshotUpkeep';
import { useNoticeDelivery } from '@/src/hooks/notices/useNoticeDelivery';
import { usePurchaseUpkeep } from '@/src/hooks/plus/usePurchaseUpkeep';
import { useRecurringJobs } from '@/src/hooks/recurring/useRecurringJobs';
import { usePendingTripRates } from '@/src/hooks/trips/usePendingTripRates';
import { useWidgetUpkeep } from '@/src/hooks/widgets/useWidgetUpkeep';

const JOBS = [
  useImportUpkeep,
  usePhotoUpkeep,
  useNoticeDelivery,
  useRecurringJobs,
  useSnapshotUpkeep,
  usePendingRates,
  usePendingTripRates,
  useQuickActions,
  usePurchaseUpkeep,
  useWidgetUpkeep,
];

/** A component for each job, so that one's records changing does not run the others. */
const Job = memo(function Job({ useJob }: { useJob(): void }) {
  useJob();
  return null;
});

/** The work that goes on behind the screens. It starts once the first of them is drawn. */
export function Upkeep() {
  const [started, setStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setStarted(true));
    return () => clearTimeout(timer);
  }, []);
  return started && JOBS.map((useJob, index) => <Job key={index} useJob={useJob} />);
}
