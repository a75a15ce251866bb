import { StyleSheet } from 'react-native';
import type { Refusal } from '@/domain/server/refusal';
import { RADIUS, TOUCH_SIZE } from '@/src/constants/theme';
import { explain } from '@/src/hooks/common/feedback';
import { useAnnouncement } from '@/src/hooks/common/useAnnouncement';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import { useTheme } from '@/src/hooks/common/useTheme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

/** A message that stays in place for as long as it is true. */
export function Notice({
  message,
  tone = 'accent',
  icon = 'information-circle',
  action,
}: NoticeProps) {
  const [{ colors }, stacked] = [useTheme(), useLargeText()];
  const button = action && (
    <Button variant="link" small {...action} style={stacked && styles.under} />
  );
  const { ink, fill } = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <HStack
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} size={18} color={ink} />
      <VStack grow style={styles.message}>
        <Text variant="secondary">{message}</Text>
        {stacked && button}
      </VStack>
      {!stacked && button}
    </HStack>
  );
}

/** Why an action was refused, or nothing. */
export function RefusalNotice({ refusal }: { refusal: Refusal | null }) {
  if (!refusal) return null;
  return (
    <Notice
      tone="danger"
      icon={refusal.reason === 'offline' ? 'cloud-offline' : 'alert-circle'}
      message={explain(refusal)}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_SIZE,
    alignSelf: 'stretch',
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
  },
  under: { alignSelf: 'flex-start' },
  message: { paddingVertical: 10 },
});
