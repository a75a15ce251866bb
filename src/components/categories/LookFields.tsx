import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { HUES } from '@/domain/ledger/category';
import type { CategoryLook } from '@/src/hooks/categories/useCategoryActions';
import { useTheme } from '@/src/hooks/common/useTheme';
import { Icon, Labelled, storedIcon } from '../common';
import { ChoiceGrid } from '../plan/ChoiceGrid';

/** A category's colour and icon. */
export function LookFields({ control }: { control: Control<CategoryLook, unknown, CategoryLook> }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'categories' });
  const { hues } = useTheme();
  const { field: hue } = useController({ control, name: 'hue' });
  const { field: icon } = useController({ control, name: 'icon' });
  const iconNames: Record<string, string> = t('icons', { returnObjects: true });

  return (
    <>
      <Labelled label={t('colour')}>
        <ChoiceGrid
          label={t('colour')}
          options={HUES}
          columns={[8, 4]}
          value={hue.value}
          onChange={hue.onChange}
          nameOf={(each) => t(`hues.${each}`)}
          draw={(each) => <Icon name="ellipse" size={30} tint={hues[each].solid} />}
        />
      </Labelled>
      <Labelled label={t('icon')}>
        <ChoiceGrid
          label={t('icon')}
          options={Object.keys(iconNames)}
          columns={[8, 6]}
          value={icon.value}
          onChange={icon.onChange}
          nameOf={(each) => iconNames[each] ?? each}
          draw={(each, chosen) => (
            <Icon
              name={storedIcon(each)}
              size={22}
              color="quiet"
              tint={chosen ? hues[hue.value].solid : undefined}
            />
          )}
        />
      </Labelled>
    </>
  );
}
