import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { RADIUS } from '@/src/constants/theme';
import type { CardDesign } from '@/src/hooks/share/pen';
import { useShareCard } from '@/src/hooks/share/useShareCard';
import { Button, EmptyState, Header, RefusalNotice, Screen, Skeleton, Text } from '../common';

interface ShareCardScreenProps<Content> {
  design: CardDesign<Content>;
  /** Without its extension. */
  fileName: string;
  /** Everything that the card says, for a screen reader. */
  description: string;
  /** Choices about what the card shows, above it. */
  children?: ReactNode;
}

/** Shows a card exactly as it will be sent, and opens the share sheet. */
export function ShareCardScreen<Content>({
  design,
  fileName,
  description,
  children,
}: ShareCardScreenProps<Content>) {
  const { t } = useTranslation();
  const { card, failed, retry, share } = useShareCard(design, fileName);
  return (
    <Screen
      header={<Header title={t('trips.share.title')} closes />}
      footer={
        <>
          <RefusalNotice refusal={share.refusal} />
          <Button
            label={t('trips.share.send')}
            icon="share-outline"
            disabled={!card}
            busy={share.pending}
            onPress={share.run}
          />
        </>
      }
    >
      {children}
      {card ? (
        <>
          <View testID="share-card" accessible focusable role="img" aria-label={description}>
            <Image
              aria-hidden
              alt=""
              source={{ uri: card.uri }}
              style={[styles.card, { aspectRatio: card.aspectRatio }]}
            />
          </View>
          <Text variant="caption" color="quiet" align="center">
            {t('trips.share.hint')}
          </Text>
        </>
      ) : failed ? (
        <EmptyState
          icon="image"
          hue="slate"
          title={t('trips.share.failedTitle')}
          hint={t('trips.share.failedHint')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { width: '100%', borderRadius: RADIUS.feature } });
