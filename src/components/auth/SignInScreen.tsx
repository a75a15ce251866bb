import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addressSchema } from '@/domain/signIn/calls';
import { useSchemaForm } from '@/src/hooks/common/useSchemaForm';
import { useSession } from '@/src/hooks/session/useSession';
import { useRequestCode } from '@/src/hooks/session/useSignIn';
import { Button, FormField, Logo, Notice, RefusalNotice, Screen, Text, VStack } from '../common';

export function SignInScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { lapsed } = useSession();
  const form = useSchemaForm(addressSchema, { email: lapsed?.email ?? '' });
  const request = useRequestCode((email) =>
    router.push({ pathname: '/verify', params: { email } }),
  );
  const submit = form.handleSubmit(({ email }) => request.run(email));

  return (
    <Screen
      footer={<Button label={t('signIn.sendCode')} busy={request.pending} onPress={submit} />}
    >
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
      <FormField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <RefusalNotice refusal={request.refusal} />
    </Screen>
  );
}

const styles = StyleSheet.create({ welcome: { flexGrow: 1, padding: 32 } });
