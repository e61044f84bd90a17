import type { ReactElement } from 'react';

import type { RecordSlotProps } from '../../components/records/recordSlotProps';
import { useFieldAction } from '../../components/records/useFieldAction';
import { ActionTile, Row } from '../../components/ui';

const ACTION_FIELD_TYPES = ['phone', 'email', 'url', 'location'];

/** Call, Compose, Web and Map, each for the first filled field of its type. */
export function QuickActions({ record, agenda }: RecordSlotProps): ReactElement | null {
  const getAction = useFieldAction(record);
  const actions = ACTION_FIELD_TYPES.flatMap(
    type =>
      agenda.fieldDefs
        .filter(field => field.type === type)
        .map(getAction)
        .find(Boolean) ?? [],
  );

  if (actions.length === 0) {
    return null;
  }
  return (
    <Row>
      {actions.map(action => (
        <ActionTile key={action.icon} {...action} />
      ))}
    </Row>
  );
}
