import { useTranslation } from 'react-i18next';
import { RADIUS } from '@/src/constants/theme';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { IconButton } from './IconButton';
import { HStack } from './Stack';
import { Text } from './Text';

interface StepperProps {
  label: string;
  unit?: 'month' | 'year';
  onStep(step: 1 | -1): void;
  atEnd?: boolean;
}

/** Steps a period back and forth. */
export function Stepper({ label, unit = 'month', onStep, atEnd }: StepperProps) {
  const { t } = useTranslation();
  return (
    <HStack style={useStyles().bar}>
      <IconButton
        icon="chevron-back"
        label={t(`common.previous.${unit}`)}
        plain
        onPress={() => onStep(-1)}
      />
      <Text accessibilityLiveRegion="polite" weight="semibold" align="center" grow>
        {label}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t(`common.next.${unit}`)}
        plain
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
    </HStack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
