import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Another field whose error depends on this one, and so is checked again when this one changes. */
  checkedWith?: FieldPathByValue<Values, string>;
}

/** A text field of a form, which shows its own error and takes the focus when it blocks a save. */
export function FormText<Values extends FieldValues>({
  control,
  name,
  checkedWith,
  ...rest
}: FormTextProps<Values>) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules: { deps: checkedWith } });
  return (
    <TextField ref={ref} value={value} onChangeText={onChange} error={fieldState.error?.message} {...rest} />
  );
}
