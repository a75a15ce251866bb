import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppleLink, useSignInMethods } from '@/src/hooks/session/useSignInMethods';
import {
  Button,
  Dialog,
  Header,
  IconTile,
  ListCard,
  RefusalNotice,
  Row,
  Screen,
  Text,
  TILE_INSET,
} from '../common';
import { LinkRow } from './SettingsGroup';

export function SignInMethodsScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.methods' });
  const [removing, setRemoving] = useState(false);
  const { email, apple } = useSignInMethods();
  const { available, add, remove } = useAppleLink(() => setRemoving(false));
  const action = apple
    ? { label: t('disconnect'), onPress: () => setRemoving(true) }
    : { label: t('connect'), onPress: add.run };

  return (
    <Screen header={<Header title={t('title')} />}>
      <Text variant="secondary" color="quiet">
        {t('hint')}
      </Text>
      <ListCard inset={TILE_INSET}>
        <LinkRow
          to="/email"
          icon="mail"
          hue="blue"
          title={t('email')}
          subtitle={email ?? t('noEmail')}
        />
        {(available || apple) && (
          <Row
            testID="apple"
            title={t('apple')}
            subtitle={t(apple ? 'connected' : 'notConnected')}
            leading={<IconTile icon="logo-apple" hue="slate" />}
            value={!!email && <Button {...action} variant="link" small busy={add.pending} />}
          />
        )}
      </ListCard>
      <RefusalNotice refusal={add.refusal} />
      {removing && !!email && (
        <Dialog
          title={t('disconnectTitle')}
          message={t('disconnectMessage', { email })}
          confirmLabel={t('disconnect')}
          busy={remove.pending}
          refusal={remove.refusal}
          onConfirm={remove.run}
          onCancel={() => setRemoving(false)}
        />
      )}
    </Screen>
  );
}
