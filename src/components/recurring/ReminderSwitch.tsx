import { useTranslation } from 'react-i18next';
import { useReminderSetting } from '@/src/hooks/recurring/useReminderSetting';
import { IconTile, SwitchRow } from '../common';

/** Goes inside a ListCard. */
export function ReminderSwitch() {
  const { t } = useTranslation();
  const { on, turn } = useReminderSetting();
  return (
    <SwitchRow
      title={t('recurring.reminder.label')}
      subtitle={t('recurring.reminder.hint')}
      leading={<IconTile icon="notifications" hue="amber" />}
      value={on}
      onChange={turn}
    />
  );
}
