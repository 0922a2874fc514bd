import type { ReactElement } from 'react';
import { ask, type DialogOption } from '@services/dialog';
import { Row } from './Row';

interface Props<Value> {
  label: string;
  options: DialogOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Shows a setting's value, and its choices in the dialog. */
export const PickerRow = <Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement => {
  const pick = async (): Promise<void> => {
    const chosen = await ask({ title: label, options, current: value });
    if (chosen !== undefined) onChange(chosen);
  };
  const shown = options.find(option => option.value === value)?.label ?? String(value);
  return <Row label={label} value={shown} chevron onPress={pick} />;
};
