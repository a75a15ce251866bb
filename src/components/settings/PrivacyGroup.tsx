import { useTranslation } from 'react-i18next';
import { feedback } from '@/src/hooks/common/feedback';
import { useLockSetting } from '@/src/hooks/lock/useLockSetting';
import { useLacksPasscode } from '@/src/hooks/lock/useOwner';
import { useProfile, useUpdateProfile } from '@/src/hooks/session/useProfile';
import { IconTile, SwitchRow } from '../common';
import { SettingsGroup } from './SettingsGroup';

export function PrivacyGroup() {
  const { t } = useTranslation();
  const [{ maskWidget }, updateProfile] = [useProfile(), useUpdateProfile()];
  return (
    <SettingsGroup title={t('settings.groups.privacy')}>
      <SwitchRow
        title={t('lock.setting')}
        subtitle={t(useLacksPasscode() ? 'lock.needsPasscode' : 'lock.settingHint')}
        leading={<IconTile icon="finger-print" hue="blue" />}
        {...useLockSetting()}
      />
      <SwitchRow
        title={t('widgets.mask')}
        subtitle={t('widgets.maskHint')}
        leading={<IconTile icon="eye-off" hue="violet" />}
        value={maskWidget}
        onChange={(on) => void updateProfile({ maskWidget: on }).catch(feedback.failed)}
      />
    </SettingsGroup>
  );
}
