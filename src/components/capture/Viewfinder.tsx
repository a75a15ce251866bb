import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS } from '@/src/constants/theme';
import { VIEWFINDER } from '@/src/constants/viewfinder';
import type { useScanner } from '@/src/hooks/capture/useScanner';
import { HStack, Icon, Text, Touchable, VStack, type IconName } from '../common';
import type { TouchableProps } from '../common/Touchable';

const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
].map((place, turns) => ({ ...place, transform: [{ rotate: `${turns * 90}deg` }] }));

const Control = ({ icon, ...props }: TouchableProps & { icon: IconName }) => (
  <Touchable {...props} style={styles.control}>
    <Icon name={icon} size={22} color="onFill" />
  </Touchable>
);

interface ViewfinderProps {
  /** False while the system is still asking the person. */
  allowed: boolean;
  scanner: ReturnType<typeof useScanner>;
  onUnavailable(): void;
  onClose(): void;
}

export function Viewfinder({ allowed, scanner, onUnavailable, onClose }: ViewfinderProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const [lit, setLit] = useState(false);

  return (
    <View style={styles.page}>
      <StatusBar style="light" />
      {allowed && (
        <CameraView
          ref={camera}
          facing="back"
          enableTorch={lit}
          onCameraReady={() => setReady(true)}
          onMountError={onUnavailable}
          style={StyleSheet.absoluteFill}
        />
      )}
      <HStack style={[styles.bar, { paddingTop: insets.top + 8 }]}>
        <Control icon="close" aria-label={t('common.close')} onPress={onClose} />
        <Text
          role="heading"
          variant="section"
          color="onFill"
          align="center"
          grow
          style={styles.title}
        >
          {t('scan.title')}
        </Text>
      </HStack>
      <View style={styles.frame}>
        {CORNERS.map((corner, index) => (
          <View key={index} style={[styles.corner, corner]} />
        ))}
        {scanner.busy && (
          <HStack role="status" aria-live="polite" style={styles.progress}>
            <ActivityIndicator aria-hidden color={VIEWFINDER.mark} />
            <Text weight="medium" color="onFill">
              {t('scan.reading')}
            </Text>
          </HStack>
        )}
      </View>
      <VStack gap={12} style={[styles.bar, styles.foot, { paddingBottom: insets.bottom + GUTTER }]}>
        <Text variant="secondary" color="onFill" align="center">
          {t('scan.aim')}
        </Text>
        <HStack justify="space-around">
          <Control
            icon="images"
            aria-label={t('scan.library')}
            disabled={scanner.busy}
            onPress={scanner.fromLibrary}
          />
          <Touchable
            aria-label={t('scan.shutter')}
            disabled={!ready || scanner.busy}
            onPress={() => scanner.from(async () => camera.current?.takePictureAsync())}
            style={styles.shutter}
          >
            <View style={styles.release} />
          </Touchable>
          <Control
            icon={lit ? 'flash' : 'flash-off'}
            role="switch"
            aria-checked={lit}
            aria-label={t('scan.light')}
            onPress={() => setLit(!lit)}
          />
        </HStack>
      </VStack>
    </View>
  );
}

const CONTROL_SIZE = 48;

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: VIEWFINDER.ground },
  bar: { paddingHorizontal: GUTTER, paddingBottom: 8, backgroundColor: VIEWFINDER.shade },
  foot: { paddingTop: 12 },
  title: { marginRight: CONTROL_SIZE + 8 },
  frame: { flex: 1, margin: '5%', alignItems: 'center', justifyContent: 'center' },
  corner: {
    position: 'absolute',
    width: 32,
    height: 32,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: RADIUS.card,
    borderColor: VIEWFINDER.mark,
  },
  progress: { padding: GUTTER, borderRadius: RADIUS.card, backgroundColor: VIEWFINDER.shade },
  control: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: VIEWFINDER.control,
  },
  shutter: {
    width: 80,
    height: 80,
    padding: 4,
    borderWidth: 4,
    borderRadius: RADIUS.round,
    borderColor: VIEWFINDER.mark,
  },
  release: { flex: 1, borderRadius: RADIUS.round, backgroundColor: VIEWFINDER.mark },
});
