import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addressSchema } from '@/domain/signIn/calls';
import { useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import { useAppleSignIn } from '@/src/hooks/session/useApple';
import { useSession } from '@/src/hooks/session/useSession';
import { useRequestCode } from '@/src/hooks/session/useSignIn';
import { useForgetDeletedAccount } from '@/src/hooks/session/useSignOut';
import { Button, HStack, Logo, Notice, RefusalNotice, Screen, Text, VStack } from '../common';
import { AppleButton } from './AppleButton';
import { EmailField } from './EmailField';

export function SignInScreen() {
  const { t } = useTranslation();
  const [router, { lapsed }, apple] = [useRouter(), useSession(), useAppleSignIn()];
  const form = useSchemaForm(addressSchema, { email: lapsed?.email ?? '' });
  const request = useRequestCode((email) =>
    router.push({ pathname: '/verify', params: { email } }),
  );
  const submit = form.handleSubmit(({ email }) => request.run(email));
  const { reset } = form;
  useForgetDeletedAccount(useCallback(() => reset({ email: '' }), [reset]));

  return (
    <Screen>
      <VStack gap={16} align="center" justify="center" style={styles.welcome}>
        <Logo size={96} />
        <VStack gap={4}>
          <Text role="heading" variant="amount" align="center">
            {t('common.appName')}
          </Text>
          <Text variant="section" color="accent" align="center">
            {t('signIn.tagline')}
          </Text>
        </VStack>
        <Text color="quiet" align="center">
          {t('signIn.pitch')}
        </Text>
      </VStack>
      {lapsed && <Notice tone="warning" message={t('signIn.lapsed')} />}
      <EmailField control={form.control} onSubmit={submit} />
      <RefusalNotice refusal={request.refusal} />
      <Button label={t('signIn.sendCode')} busy={request.pending} onPress={submit} />
      <RefusalNotice refusal={apple.refusal} />
      {apple.available && <AppleButton busy={apple.pending} onPress={apple.run} />}
      <VStack>
        <Text variant="caption" color="quiet" align="center">
          {t('signIn.agreement')}
        </Text>
        <HStack wrap gap={24} justify="center">
          {(['terms', 'privacy'] as const).map((page) => (
            <Button
              key={page}
              label={t(`legal.${page}.title`)}
              onPress={() => router.push(`/(auth)/legal/${page}`)}
              role="link"
              variant="link"
              small
            />
          ))}
        </HStack>
      </VStack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, paddingHorizontal: '8%', paddingVertical: 16 },
});
