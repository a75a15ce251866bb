import { useQuery } from '@tanstack/react-query';
import { useAction } from '../common/useAction';
import { useOnForeground } from '../common/useOnForeground';
import { useServices } from '../session/runtime';

export function useNotificationPermission() {
  const { notifications } = useServices();
  const { data: allowed, refetch } = useQuery({
    queryKey: ['notificationsAllowed'],
    queryFn: notifications.isAllowed,
    networkMode: 'always',
    gcTime: 0,
  });
  useOnForeground(() => void refetch());

  const turnOn = useAction(async () => {
    // Once refused, the system no longer asks, and only its settings can allow them.
    if (!(await notifications.requestPermission())) await notifications.openSettings();
    await refetch();
  });
  return { off: allowed === false, turnOn };
}
