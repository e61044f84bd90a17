import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { NativeViewGestureHandler } from 'react-native-gesture-handler';

import { useTheme } from '../../theme';

interface ChoiceWheelProps {
  label: string;
  initialItems: ReactElement[];
  initialValue: string;
  onChange: (value: string) => void;
}

/**
 * The iOS picker inside a sheet. It keeps its own state, because Picker spins back to a
 * `selectedValue` that arrives late, as one does through the sheet's portal.
 */
export function ChoiceWheel({
  label,
  initialItems,
  initialValue,
  onChange,
}: ChoiceWheelProps): ReactElement {
  const { colors } = useTheme();
  const [items] = useState(initialItems);
  const [selectedValue, setSelectedValue] = useState(initialValue);

  function selectValue(value: string): void {
    setSelectedValue(value);
    onChange(value);
  }

  return (
    // Keeps the sheet's pan gesture from cancelling a turn of the wheel.
    <NativeViewGestureHandler disallowInterruption>
      <Picker
        accessibilityLabel={label}
        selectedValue={selectedValue}
        onValueChange={selectValue}
        itemStyle={{ color: colors.text }}
      >
        {items}
      </Picker>
    </NativeViewGestureHandler>
  );
}
