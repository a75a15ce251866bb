import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { problemText } from '@/src/hooks/common/useSchemaForm';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A text field bound to a form from `useSchemaForm`. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={problemText(fieldState.error)}
    />
  );
}

/** Holds the text of an `amountField` or `optionalAmountField` schema. */
export const AmountField = <Values extends FieldValues, Output>({
  currency,
  ...props
}: FormFieldProps<Values, Output> & { currency: string }) => (
  <FormField inputMode="decimal" maxLength={24} selectTextOnFocus suffix={currency} {...props} />
);
