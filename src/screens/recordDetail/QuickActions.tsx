import type { ReactElement } from 'react';

import type { RecordViewProps } from '../../components/records/recordViewProps';
import { useFieldAction } from '../../components/records/useFieldAction';
import { ActionTile, Row } from '../../components/ui';

const ACTION_FIELD_TYPES = ['phone', 'email', 'url', 'location'];

/** Call, Compose, Web and Map, each for the first filled field of its type. */
export function QuickActions({ record, agenda }: RecordViewProps): ReactElement | null {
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
        <ActionTile key={action.icon} {...action} isWide={actions.length <= 2} />
      ))}
    </Row>
  );
}
