import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GUTTER, MAX_WIDTH } from '@/src/constants/theme';
import { themedStyles } from '@/src/hooks/common/useTheme';
import type { Gate } from '@/src/hooks/lock/useGate';
import { Button, Question, RefusalNotice, VStack } from '../common';

interface LockScreenProps {
  gate: Gate;
  header?: ReactNode;
  picture: ReactNode;
  title: string;
  hint: string;
}

/** While the app is merely away, it shows only its picture. */
export function LockScreen({
  gate: { state, unlock },
  header,
  picture,
  ...words
}: LockScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView testID="cover" style={styles.page}>
      {state === 'locked' && header}
      <ScrollView contentContainerStyle={styles.middle}>
        {picture}
        {state === 'locked' && <Question {...words} />}
      </ScrollView>
      {state === 'locked' && (
        <VStack gap={8} style={styles.footer}>
          <RefusalNotice refusal={unlock.refusal} />
          <Button label={t('lock.unlock')} icon="lock-open" onPress={unlock.run} />
        </VStack>
      )}
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: GUTTER },
  footer: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
}));
