import type { ReactElement } from 'react';
import {
  MenuRow,
  OptionSheet,
  useDisclosure,
  type IconName,
  type SheetOption,
} from '../../components/ui';

interface SettingRowProps<Value> {
  icon: IconName;
  label: string;
  options: SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SettingRow<Value extends string>({
  icon,
  label,
  options,
  value,
  onChange,
}: SettingRowProps<Value>): ReactElement {
  const { isOpen, open, close } = useDisclosure();
  return (
    <>
      <MenuRow
        icon={icon}
        label={label}
        value={options.find(option => option.value === value)?.label}
        onPress={open}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={close}
        title={label}
        options={options}
        selectedValue={value}
        onSelect={onChange}
      />
    </>
  );
}
