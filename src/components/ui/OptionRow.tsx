import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CaptionLine } from './CaptionLine';
import { Icon } from './Icon';
import { rowStyles } from './RowFrame';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionRowProps {
  option: SheetOption<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ option, isSelected, onPress }: OptionRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={option.description ? `${option.label} ${option.description}` : option.label}
      aria-checked={isSelected}
      feedback="highlight"
      onPress={onPress}
      style={rowStyles.row}
    >
      {option.leading}
      <View style={rowStyles.content}>
        <Text variant={isSelected ? 'bodyStrong' : 'body'} color={isSelected ? 'link' : 'text'}>
          {option.label}
        </Text>
        {option.description ? <CaptionLine text={option.description} numberOfLines={2} /> : null}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={isSelected ? 'link' : 'inputBorder'}
      />
    </Touchable>
  );
}
