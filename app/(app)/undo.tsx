import { LoadingScreen } from '@/src/components/common';
import { useUndoLink } from '@/src/hooks/capture/useLinkedEntries';

export default function Undo() {
  useUndoLink();
  return <LoadingScreen />;
}
