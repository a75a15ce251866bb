import { useTranslation } from 'react-i18next';
import { useHasPlus, useUpgrade } from '@/src/hooks/plus/usePlus';
import { Button } from '../common';
import type { ButtonProps } from '../common/Button';

/** The main action of a CSV screen. On a free account it leads to Upgrade. */
export function PlusButton(props: ButtonProps) {
  const { t } = useTranslation();
  const [plus, { offer }] = [useHasPlus(), useUpgrade()];
  return plus ? (
    <Button {...props} />
  ) : (
    <Button label={t('imports.unlock')} icon="sparkles" onPress={() => offer('csv')} />
  );
}
