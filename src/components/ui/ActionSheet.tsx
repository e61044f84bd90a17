import type { ReactElement } from 'react';
import type { IconName } from './Icon';
import { MenuRow } from './MenuRow';
import { Sheet } from './Sheet';
import type { SheetControlProps } from './SheetFrame';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionSheetProps extends SheetControlProps {
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...controlProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...controlProps} isFlush>
      {actions.map(({ label, icon, onPress, isDestructive }) => (
        <MenuRow
          key={label}
          icon={icon}
          label={label}
          color={isDestructive ? 'red' : undefined}
          hasChevron={false}
          onPress={() => {
            controlProps.onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
