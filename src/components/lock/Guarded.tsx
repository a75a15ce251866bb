import { use, useState, type ReactElement, type ReactNode } from 'react';
import { CoverContext } from '@/src/hooks/lock/useCover';
import type { Gate } from '@/src/hooks/lock/useGate';
import { Covered } from '../common/Covered';

interface GuardedProps {
  gate: Gate;
  cover: ReactElement;
  children: ReactNode;
}

/** Draws its children once the gate has first opened, and covers them whenever it is not open. */
export function Guarded({ gate, cover, children }: GuardedProps) {
  const shown = gate.state === 'open' ? null : cover;
  const [entered, setEntered] = useState(!shown);
  if (!shown && !entered) setEntered(true);
  return (
    <CoverContext value={use(CoverContext) ?? shown}>
      <Covered cover={shown}>{entered && children}</Covered>
    </CoverContext>
  );
}
