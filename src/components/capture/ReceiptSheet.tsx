import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { RADIUS } from '@/src/constants/theme';
import { Button, Sheet, Text } from '../common';

interface ReceiptSheetProps {
  uri: string;
  onRemove?(): void;
  onClose(): void;
}

/** Shows the photo at the full width, so that a long receipt scrolls and stays legible. */
export function ReceiptSheet({ uri, onRemove, onClose }: ReceiptSheetProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'scan' });
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  }, [uri]);

  return (
    <Sheet title={t('receipt')} tall onClose={onClose}>
      <Image
        accessible
        role="img"
        aria-label={t('photo')}
        source={{ uri }}
        resizeMode="contain"
        style={[styles.photo, { aspectRatio }]}
      />
      <Text variant="caption" color="quiet" align="center">
        {t('private')}
      </Text>
      {onRemove && <Button label={t('remove')} icon="trash" variant="danger" onPress={onRemove} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', borderRadius: RADIUS.control } });
