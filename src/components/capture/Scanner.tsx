import { useTranslation } from 'react-i18next';
import { useCameraAccess } from '@/src/hooks/capture/useCameraAccess';
import { useScanner, type Scan } from '@/src/hooks/capture/useScanner';
import { Button, EmptyState, Header, Screen, VStack } from '../common';
import { Overlay } from '../common/Overlay';
import { Viewfinder } from './Viewfinder';

interface ScannerProps {
  /** What a bare `$` or `kr` on the receipt most likely means. */
  currency: string;
  onScanned(scan: Scan): void;
  onClose(): void;
}

/** Covers the entry form, which keeps whatever was typed into it. */
export function Scanner({ currency, onScanned, onClose }: ScannerProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'scan' });
  const camera = useCameraAccess();
  const scanner = useScanner(currency, (scan) => {
    onScanned(scan);
    onClose();
  });
  const { access } = camera;
  const remedies = {
    refused: { label: t('allow'), onPress: camera.ask },
    blocked: { label: t('openSettings'), onPress: camera.openSettings },
    missing: undefined,
  };

  return (
    <Overlay label={t('title')} onRequestClose={onClose}>
      {access === 'asking' || access === 'granted' ? (
        <Viewfinder
          allowed={access === 'granted'}
          scanner={scanner}
          onUnavailable={camera.reportMissing}
          onClose={onClose}
        />
      ) : (
        <Screen
          header={<Header closes title={t('title')} onBack={onClose} />}
          footer={
            <Button
              label={t(scanner.busy ? 'reading' : 'library')}
              icon="images"
              busy={scanner.busy}
              onPress={scanner.fromLibrary}
            />
          }
        >
          <VStack grow justify="center">
            <EmptyState
              icon="camera"
              title={t(access === 'missing' ? 'noCamera' : 'cameraOff')}
              hint={t('useLibrary')}
              action={remedies[access]}
            />
          </VStack>
        </Screen>
      )}
    </Overlay>
  );
}
