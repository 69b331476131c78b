import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { IconShape } from '../../ui/icon';
import { ChoiceRow, Row } from '../../ui/row';
import { Divider } from '../../ui/section';
import { Sheet } from '../../ui/sheet';

interface PickerRowProps<T> {
  icon: IconShape;
  label: string;
  /** Shown in place of the chosen option's label. */
  detail?: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
}

/** A setting with a few values, which are chosen in a sheet. */
export function PickerRow<T>({ icon, label, detail, options, value, onChange }: PickerRowProps<T>): ReactElement {
  const [open, setOpen] = useState(false);

  function choose(chosen: T): void {
    setOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <Divider />
      <Row
        icon={icon}
        label={label}
        detail={detail ?? options.find((option) => option.value === value)?.label}
        chevron
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map((option) => (
              <ChoiceRow
                key={option.label}
                label={option.label}
                chosen={option.value === value}
                onPress={() => choose(option.value)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
