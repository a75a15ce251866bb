import type { ColorName } from '@/src/constants/colors';
import { HStack } from './Stack';
import { Text } from './Text';

/** A label and its value, on one line. */
export const Fact = ({
  label,
  value,
  color,
}: {
  label: string;
  value: string;
  color?: ColorName;
}) => (
  <HStack gap={16} align="flex-start">
    <Text variant="secondary" color="quiet">
      {label}
    </Text>
    <Text variant="secondary" weight="medium" color={color} align="right" grow>
      {value}
    </Text>
  </HStack>
);
