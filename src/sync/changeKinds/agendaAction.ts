import { executeAgendaAction } from '../../api/generated';
import type { ChangeKind } from './changeKind';

export const agendaActionKind: ChangeKind<'agendaAction'> = {
  isUndoneOnRefusal: true,

  async send({ id, entityId, payload, baseVersion }, { account, signal }) {
    const { data } = await executeAgendaAction({
      client: account.api.client,
      signal,
      path: { id: entityId },
      body: { id, actionId: payload.actionId, baseVersion: baseVersion ?? 0 },
    });
    return data;
  },

  applyToRecord: (record, { payload }) => ({
    ...record,
    status: payload.toStatus ?? record.status,
  }),
};
