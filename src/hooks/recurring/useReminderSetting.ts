import { useTranslation } from 'react-i18next';
import { feedback } from '../common/feedback';
import { useAction } from '../common/useAction';
import { useServices } from '../session/runtime';
import { useProfile, useUpdateProfile } from '../session/useProfile';

/** The switch stays off unless the system lets a reminder through. */
export function useReminderSetting() {
  const { t } = useTranslation();
  const [{ notifications }, updateProfile] = [useServices(), useUpdateProfile()];
  const { run: turn } = useAction(
    async (billReminders: boolean) => {
      if (!billReminders || (await notifications.requestPermission())) {
        return updateProfile({ billReminders });
      }
      feedback.warn(t('recurring.reminder.refused'), {
        label: t('recurring.reminder.settings'),
        onPress: () => void notifications.openSettings().catch(feedback.failed),
      });
    },
    { onRefused: feedback.failed },
  );
  return { on: useProfile().billReminders, turn };
}
