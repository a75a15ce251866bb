import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { GUTTER, RADIUS, SHADOW } from '@/src/constants/theme';
import type { ToastContent } from '@/src/hooks/common/feedback';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { Button, FAB_CLEARANCE, HStack, Icon, Text } from '../common';
import { TAB_BAR_HEIGHT } from './TabBar';

function Message({
  text1,
  props: { tone, action },
  isVisible,
  hide,
}: ToastConfigParams<ToastContent>) {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <HStack role="status" testID="toast" style={styles.toast}>
      <Icon
        name={tone === 'done' ? 'checkmark-circle' : 'warning'}
        color={tone === 'done' ? 'positive' : 'warning'}
      />
      <Text variant="secondary" weight="medium" grow style={styles.words}>
        {text1}
      </Text>
      {action && (
        <Button
          label={action.label}
          variant="link"
          small
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </HStack>
  );
}

const CONFIG: ToastConfig = { message: (params) => <Message {...params} /> };

const AT_ONCE = { type: 'timing', duration: 0 } as const;

export function Toasts() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={CONFIG}
      type="message"
      position="bottom"
      animationConfig={useReducedMotion() ? AT_ONCE : undefined}
      bottomOffset={bottom + TAB_BAR_HEIGHT + FAB_CLEARANCE}
    />
  );
}

const useStyles = themedStyles(({ colors, dark }) => ({
  toast: {
    alignSelf: 'stretch',
    minHeight: 52,
    marginHorizontal: GUTTER,
    paddingHorizontal: GUTTER,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: dark ? colors.inset : colors.card,
    boxShadow: SHADOW.high,
  },
  words: { paddingVertical: 10 },
}));
