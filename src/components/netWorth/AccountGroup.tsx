import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Account, AccountType } from '@/domain/netWorth/account';
import { asWorth, convertBalance, totalBalance, type Valuation } from '@/domain/netWorth/worth';
import { dayAt } from '@/domain/values/day';
import type { Amount } from '@/domain/values/money';
import { ROOMY_WIDTH } from '@/src/constants/theme';
import { useDayName, useFormat } from '@/src/hooks/common/useFormat';
import { useRateWords } from '@/src/hooks/fx/useRateWords';
import { Button, IconTile, ListCard, Row, Sheet } from '../common';
import { ACCOUNT_LOOKS } from './accountLooks';

interface AccountGroupProps {
  type: AccountType;
  accounts: readonly Account[];
  home: Valuation;
}

/** The total of one type of account. It opens to list them. */
export function AccountGroup({ type, accounts, home }: AccountGroupProps) {
  const { t } = useTranslation();
  const [router, format, dayName, rateWords] = [
    useRouter(),
    useFormat(),
    useDayName(),
    useRateWords(),
  ];
  const [open, setOpen] = useState(false);
  const title = t(`netWorth.groups.${type}`);
  const worth = (balance: Amount, currency = home.currency) =>
    format.money(asWorth(type, balance), currency);

  function openForm(params: { id: string } | { type: AccountType }) {
    setOpen(false);
    router.push({ pathname: '/net-worth-account', params });
  }

  function detailsOf(account: Account) {
    const converted = account.currency !== home.currency && convertBalance(account, home);
    return converted
      ? `${worth(converted.amountHome)} · ${rateWords.origin(converted)}`
      : t('netWorth.updated', { date: dayName(dayAt(account.editedAt)) });
  }

  return (
    <>
      <Row
        testID="account-group"
        title={title}
        leading={<IconTile {...ACCOUNT_LOOKS[type]} />}
        value={worth(totalBalance(accounts, home))}
        chevron={useWindowDimensions().width >= ROOMY_WIDTH}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <ListCard>
            {accounts.map((account) => (
              <Row
                key={account.id}
                testID="account-row"
                title={account.name}
                subtitle={detailsOf(account)}
                value={worth(account.balance, account.currency)}
                chevron
                onPress={() => openForm({ id: account.id })}
              />
            ))}
          </ListCard>
          <Button
            label={t('netWorth.add')}
            icon="add"
            variant="secondary"
            onPress={() => openForm({ type })}
          />
        </Sheet>
      )}
    </>
  );
}
