import { useTranslation } from 'react-i18next';
import { CONFINED_SCALE, RADIUS } from '@/src/constants/theme';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { HStack } from './Stack';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
  onFocus?(): void;
}

export function SearchField({ label, value, onChange, onFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <HStack style={useStyles().box}>
      <Icon name="search" size={18} color="quiet" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        maxLength={100}
        maxFontSizeMultiplier={CONFINED_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          plain
          onPress={() => onChange('')}
        />
      )}
    </HStack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: {
    paddingLeft: 12,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
    boxShadow: `inset 0 0 0 1px ${colors.border}`,
  },
}));
