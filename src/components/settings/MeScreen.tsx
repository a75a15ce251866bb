import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { useCurrentLedger } from '@/src/hooks/ledger/useLedgers';
import { useHasPlus } from '@/src/hooks/plus/usePlus';
import { CategoriesRow } from '../categories/CategoriesRow';
import { Badge, ListCard, Screen, TabHeader, Text } from '../common';
import { IncomeRow } from '../household/IncomeRow';
import { PlusRows } from '../plus/PlusRows';
import { ReminderSwitch } from '../recurring/ReminderSwitch';
import { LedgersRow } from '../subLedgers/LedgersRow';
import { DownloadRow } from './DownloadRow';
import { HomeCurrencyRow } from './HomeCurrencyRow';
import { PrivacyGroup } from './PrivacyGroup';
import { ProfileCard } from './ProfileCard';
import { LinkRow, SettingsGroup } from './SettingsGroup';
import { SignOutRow } from './SignOutRow';

export function MeScreen() {
  const { t } = useTranslation();
  const paid = !useHasPlus() && <Badge tone="accent" label={t('settings.plus')} />;
  return (
    <Screen header={<TabHeader title={t('settings.title')} />}>
      <ProfileCard />
      <ListCard>
        <LinkRow
          to="/vault"
          icon="gift"
          hue="pink"
          title={t('vault.title')}
          subtitle={t('vault.rowHint')}
        />
      </ListCard>
      <PlusRows />
      <SettingsGroup title={t('settings.groups.money')}>
        <LedgersRow />
        <CategoriesRow ledger={useCurrentLedger().ledger} />
        <IncomeRow />
        <HomeCurrencyRow />
        <ReminderSwitch />
      </SettingsGroup>
      <SettingsGroup title={t('settings.groups.entry')}>
        <LinkRow to="/templates" icon="flash" hue="blue" title={t('templates.title')} />
        <LinkRow
          to="/merchant-rules"
          icon="storefront"
          hue="coral"
          title={t('merchantRules.title')}
        />
        <LinkRow to="/shortcuts" icon="link" hue="teal" title={t('shortcuts.title')} />
      </SettingsGroup>
      <PrivacyGroup />
      <SettingsGroup title={t('settings.groups.data')}>
        <LinkRow
          to="/import"
          icon="download"
          hue="green"
          title={t('settings.importCsv')}
          value={paid}
        />
        <LinkRow
          to="/export"
          icon="share"
          hue="teal"
          title={t('settings.exportCsv')}
          value={paid}
        />
        <DownloadRow />
      </SettingsGroup>
      <SettingsGroup title={t('settings.groups.account')}>
        <LinkRow to="/sign-in-methods" icon="key" hue="amber" title={t('account.methods.title')} />
        <SignOutRow />
        <LinkRow
          to="/delete-account"
          icon="trash"
          hue="coral"
          title={t('account.deletion.title')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('settings.groups.about')}>
        <LinkRow
          to="/legal/privacy"
          icon="shield-checkmark"
          hue="slate"
          title={t('legal.privacy.title')}
        />
        <LinkRow
          to="/legal/terms"
          icon="document-text"
          hue="slate"
          title={t('legal.terms.title')}
        />
        <LinkRow
          to="/legal/licences"
          icon="code-slash"
          hue="slate"
          title={t('legal.licences.title')}
        />
      </SettingsGroup>
      <Text variant="caption" color="quiet" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
