import type { ReactNode } from 'react';
import { ListCard } from './Card';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { Sheet } from './Sheet';

export interface Option<Value> extends Pick<RowProps, 'title' | 'subtitle' | 'leading'> {
  value: Value;
}

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

export const OptionList = <Value extends string>({
  options,
  value: chosen,
  onChange,
}: OptionListProps<Value>) => (
  <ListCard>
    {options.map(({ value, ...row }) => (
      <Row
        key={value}
        {...row}
        role="radio"
        aria-checked={value === chosen}
        onPress={() => onChange(value)}
        trailing={value === chosen && <Icon name="checkmark-circle" color="accent" size={22} />}
      />
    ))}
  </ListCard>
);

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  onClose(): void;
  /** Shown below the options. */
  children?: ReactNode;
}

/** Picks one of a few options, and closes. */
export const OptionSheet = <Value extends string>({
  title,
  onClose,
  onChange,
  children,
  ...list
}: OptionSheetProps<Value>) => (
  <Sheet title={title} onClose={onClose}>
    <OptionList
      {...list}
      onChange={(value) => {
        onClose();
        onChange(value);
      }}
    />
    {children}
  </Sheet>
);
