import { createURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type { IssuedInvite } from '@/domain/invites/calls';
import { LIGHT } from '@/src/constants/colors';
import { RADIUS } from '@/src/constants/theme';
import { useCopy } from '@/src/hooks/common/useCopy';
import { useFormat } from '@/src/hooks/common/useFormat';
import { Button, CodeBoxes, Sheet, Text } from '../common';

export function InviteSheet({
  invite: { code, expiresAt },
  title,
  onClose,
}: {
  invite: IssuedInvite;
  title?: string;
  onClose(): void;
}) {
  const { t } = useTranslation(undefined, { keyPrefix: 'household.invite' });
  const [format, copy] = [useFormat(), useCopy()];
  return (
    <Sheet title={title ?? t('title')} onClose={onClose}>
      {/* Dark on light in both modes, which is what scanners expect. */}
      <View accessible role="img" aria-label={t('qr')} style={styles.qr}>
        <QRCode
          value={createURL('join', { queryParams: { code } })}
          size={168}
          color={LIGHT.text}
          backgroundColor={LIGHT.card}
        />
      </View>
      <View
        accessible
        role="img"
        testID="invite-code"
        aria-label={t('code', { code: [...code].join(' ') })}
      >
        <CodeBoxes code={code} />
      </View>
      <Text variant="secondary" color="quiet" align="center">
        {t('hint', { time: format.time(expiresAt) })}
      </Text>
      <Button
        label={t(copy.succeeded ? 'copied' : 'copy')}
        icon={copy.succeeded ? 'checkmark' : 'copy'}
        onPress={() => copy.run(code)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  qr: { alignSelf: 'center', padding: 16, borderRadius: RADIUS.card, backgroundColor: LIGHT.card },
});
