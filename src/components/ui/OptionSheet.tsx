import type { ReactElement } from 'react';
import { OptionRow, type SheetOption } from './OptionRow';
import { SearchableOptions, type OptionSearchProps } from './SearchableOptions';
import { Sheet, SheetHeader } from './Sheet';
import { SheetFrame, type SheetControlProps } from './SheetFrame';

interface OptionSheetProps<Value> extends SheetControlProps, OptionSearchProps {
  options: readonly SheetOption<Value>[];
  selectedValue?: NoInfer<Value> | null;
  onSelect: (value: NoInfer<Value>) => void;
  isSearchable?: boolean;
}

export function OptionSheet<Value>({
  isOpen,
  onClose,
  title,
  options,
  selectedValue,
  onSelect,
  isSearchable,
  ...searchProps
}: OptionSheetProps<Value>): ReactElement {
  function renderOption(option: SheetOption<Value>): ReactElement {
    return (
      <OptionRow
        key={String(option.value)}
        option={option}
        isSelected={option.value === selectedValue}
        onPress={() => {
          onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  if (!isSearchable) {
    return (
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={title}
        message={options.length === 0 ? searchProps.emptyMessage : undefined}
        isFlush
      >
        {options.map(renderOption)}
      </Sheet>
    );
  }
  return (
    <SheetFrame isOpen={isOpen} onClose={onClose} title={title} isFullHeight>
      <SheetHeader title={title} onClose={onClose} />
      <SearchableOptions options={options} renderOption={renderOption} {...searchProps} />
    </SheetFrame>
  );
}
