import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS } from '@/src/constants/theme';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { SignedInContext } from '@/src/hooks/session/useSession';
import { FAB_CLEARANCE } from './Fab';
import { SyncBadge } from './SyncBadge';

// Keeps a focused field, and its error, above a footer that rides on the keyboard.
const ROOM_FOR_FOOTER = 120;

interface ScreenProps extends Pick<ScrollViewProps, 'onScroll'> {
  header?: ReactNode;
  /** The main action. It stays in view, above the keyboard too. */
  footer?: ReactNode;
  /** Draws the footer as a panel of its own. */
  raisedFooter?: boolean;
  fab?: ReactNode;
  /** For a screen whose child is a list that scrolls by itself. */
  fixed?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, sync state, scrolling and the keyboard. */
export function Screen({
  header,
  footer,
  raisedFooter,
  fab,
  fixed,
  onScroll,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;

  return (
    <View
      style={[styles.page, { paddingTop: insets.top, paddingBottom: footer ? 0 : bottomInset }]}
    >
      {header}
      {use(SignedInContext) && <SyncBadge />}
      <View style={styles.body}>
        {fixed ? (
          children
        ) : (
          <KeyboardAwareScrollView
            bottomOffset={ROOM_FOR_FOOTER}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            onScroll={onScroll}
            contentContainerStyle={[styles.content, !!fab && styles.underFab]}
          >
            {children}
          </KeyboardAwareScrollView>
        )}
        {fab}
      </View>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[
            styles.footer,
            raisedFooter && styles.raised,
            { paddingBottom: bottomInset + 12 },
          ]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 12 },
  underFab: { paddingBottom: FAB_CLEARANCE },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 12, backgroundColor: colors.page },
  raised: {
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.feature,
    borderTopRightRadius: RADIUS.feature,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
}));
