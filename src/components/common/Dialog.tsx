import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Refusal } from '@/domain/server/refusal';
import { GUTTER, RADIUS, SHADOW } from '@/src/constants/theme';
import type { useLeaveGuard } from '@/src/hooks/common/useLeaveGuard';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { Button } from './Button';
import { RefusalNotice } from './Notice';
import { Overlay } from './Overlay';
import { VStack } from './Stack';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  refusal?: Refusal | null;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before something that is hard to take back. Opens when it is rendered. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  busy,
  refusal = null,
  onConfirm,
  onCancel,
}: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Overlay label={title} onRequestClose={onCancel}>
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <ScrollView contentContainerStyle={styles.middle}>
        <VStack gap={16} style={styles.panel}>
          <VStack gap={8}>
            <Text role="heading" aria-level={2} variant="section" align="center">
              {title}
            </Text>
            <Text variant="secondary" color="quiet" align="center">
              {message}
            </Text>
          </VStack>
          <RefusalNotice refusal={refusal} />
          <VStack gap={8}>
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              busy={busy}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="neutral"
              onPress={onCancel}
            />
          </VStack>
        </VStack>
      </ScrollView>
    </Overlay>
  );
}

export function LeaveDialog({ guard }: { guard: ReturnType<typeof useLeaveGuard> }) {
  const { t } = useTranslation();
  if (!guard.asking) return null;
  return (
    <Dialog
      title={t('common.leave.title')}
      message={t('common.leave.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.leave.stay')}
      destructive
      onConfirm={guard.discard}
      onCancel={guard.stay}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim, opacity: 0.55 },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: GUTTER },
  panel: {
    width: '100%',
    maxWidth: 320,
    padding: 24,
    borderRadius: RADIUS.feature,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOW.high,
  },
}));
