import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues> extends Omit<FieldProps, 'value' | 'ref'> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A field of a react-hook-form form. Its schema's errors are input problems or translation keys. */
export const FormField = <Values extends FieldValues>({
  control,
  name,
  ...rest
}: Props<Values>): ReactElement => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const problem = fieldState.error?.message;
  const errorKey = problem?.includes('.') ? problem : `common.input.${problem}`;
  return (
    <Field
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={problem && t(errorKey as ParseKeys)}
      {...rest}
    />
  );
};
