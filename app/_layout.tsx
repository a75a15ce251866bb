import { AppFrame } from '@/src/components/shell/AppFrame';
import { SessionRoot } from '@/src/components/shell/SessionRoot';

export { CrashScreen as ErrorBoundary } from '@/src/components/shell/CrashScreen';

export default function RootLayout() {
  return (
    <AppFrame>
      <SessionRoot />
    </AppFrame>
  );
}
