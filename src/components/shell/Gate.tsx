import { Redirect } from 'expo-router';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDestination, useHoldLink } from '@/src/hooks/session/useHeldLink';
import { useAccountStage } from '@/src/hooks/session/useProfile';
import { SignedInContext } from '@/src/hooks/session/useSession';
import { Arriving, Screen, TabHeader } from '../common';

type Stage = 'signedOut' | 'new' | 'ready';

interface GateProps {
  admits: Stage;
  children: ReactNode;
}

function SendOn({ stage }: { stage: Stage }) {
  const ready = useDestination();
  return (
    <Redirect
      href={{ signedOut: '/sign-in', new: '/welcome', ready }[stage]}
      withAnchor={stage === 'ready'}
    />
  );
}

function LinkHolder({ canFollow }: { canFollow: boolean }) {
  useHoldLink(canFollow);
  return null;
}

const Decide = ({ stage, admits, children }: GateProps & { stage: Stage }) => (
  <>
    {admits === 'ready' && <LinkHolder canFollow={stage === 'ready'} />}
    {stage === admits ? children : <SendOn stage={stage} />}
  </>
);

function SignedInGate(props: GateProps) {
  const { t } = useTranslation();
  const stage = useAccountStage();
  if (stage !== 'loading') return <Decide {...props} stage={stage} />;
  return (
    <Screen header={<TabHeader title={t('common.appName')} />}>
      <Arriving rows={5} />
    </Screen>
  );
}

/** Shows a group of routes at one stage of signing in, and sends people on at any other. */
export const Gate = (props: GateProps) =>
  use(SignedInContext) ? <SignedInGate {...props} /> : <Decide {...props} stage="signedOut" />;
