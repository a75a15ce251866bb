import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DURATION, GUTTER, MAX_WIDTH, RADIUS } from '@/src/constants/theme';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { HStack } from './Stack';
import { Text } from './Text';

/** Text fields inside a sheet must be the sheet's own kind, so that it clears the keyboard. */
export const InSheetContext = createContext(false);

const TALL = ['88%'];
const MOTION = { duration: DURATION.calm };

interface SheetProps {
  title: string;
  onClose(): void;
  /** Keeps one height, for content that grows and shrinks, such as search results. */
  tall?: boolean;
  /** It holds typed input, so a stray tap or drag does not close it. */
  sticky?: boolean;
  children: ReactNode;
}

/** Opens when it is rendered: `{open && <Sheet … />}`. */
export function Sheet({ title, onClose, tall, sticky, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheet = useRef<BottomSheet>(null);
  const close = () => sheet.current?.close();

  return (
    <Overlay label={title} onRequestClose={close}>
      <GestureHandlerRootView style={styles.fill}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          snapPoints={tall ? TALL : undefined}
          enableDynamicSizing={!tall}
          enablePanDownToClose={!sticky}
          topInset={insets.top + GUTTER}
          keyboardBlurBehavior="restore"
          animationConfigs={MOTION}
          onClose={onClose}
          backdropComponent={sticky ? InertBackdrop : Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
          >
            <View style={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}>
              <HStack style={styles.heading}>
                <Text role="heading" aria-level={2} variant="section" grow>
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} plain onPress={close} />
              </HStack>
              <InSheetContext value>{children}</InSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}

function Backdrop(props: BottomSheetBackdropProps & { pressBehavior?: 'none' }) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}

const InertBackdrop = (props: BottomSheetBackdropProps) => (
  <Backdrop {...props} pressBehavior="none" />
);

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.feature,
    borderTopRightRadius: RADIUS.feature,
    pointerEvents: 'none',
  },
  handle: {
    width: 36,
    height: 4,
    marginTop: 8,
    marginBottom: 4,
    alignSelf: 'center',
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  content: { gap: 12, paddingHorizontal: GUTTER },
  heading: { marginRight: -12 },
}));
