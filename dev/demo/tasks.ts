import type { AxiosInstance } from 'axios';
import { addDays, addHours, setHours, startOfHour } from 'date-fns';
import { upsertItems } from '../stack/integrationClient';
import { type PdfContent, renderPdf } from './files/renderFiles';
import { uploadFile } from './files/uploadFile';

const SUPPLIER_QUOTE: PdfContent = {
  title: 'Quote',
  subtitle: 'Chlazení Morava s.r.o. Valid for 30 days.',
  pages: [
    { Items: { 'Refrigerant R32, 6 pcs': 'CZK 28,500', Delivery: 'CZK 240', Total: 'CZK 28,740' } },
  ],
};

interface DemoTask {
  recordId: string;
  assigneeId: string;
  step: string;
  dueAt?: Date;
  state?: 'approved' | 'rejected' | 'forwarded';
  actedAt?: Date;
  comment?: string;
  targetUserId?: string;
}

function getRelativeTime(dayOffset: number, hour: number): Date {
  return setHours(startOfHour(addDays(new Date(), dayOffset)), hour);
}

function buildOpenTasks(): DemoTask[] {
  const currentHour = startOfHour(new Date());
  const rows: [assigneeId: string, recordId: string, step: string, dueAt?: Date][] = [
    ['jnovakova', 'purchase-1', 'Approve purchase', getRelativeTime(-2, 12)],
    ['jnovakova', 'invoice-2', 'Check invoice', addHours(currentHour, 2)],
    ['jnovakova', 'order-4', 'Confirm completion', addHours(currentHour, 3)],
    ['jnovakova', 'asset-7', 'Approve write-off', getRelativeTime(4, 12)],
    ['jnovakova', 'purchase-2', 'Approve purchase', getRelativeTime(9, 12)],
    ['pdvorak', 'purchase-3', 'Approve purchase', getRelativeTime(-1, 9)],
    ['pdvorak', 'purchase-4', 'Approve purchase', addHours(currentHour, 2)],
    ['pdvorak', 'purchase-5', 'Approve purchase', getRelativeTime(1, 10)],
    ['pdvorak', 'order-9', 'Confirm completion', getRelativeTime(1, 16)],
    ['pdvorak', 'purchase-6', 'Approve purchase', getRelativeTime(3, 12)],
    ['pdvorak', 'purchase-7', 'Approve purchase', getRelativeTime(6, 12)],
    ['pdvorak', 'asset-5', 'Approve repair'],
    ['emala', 'purchase-8', 'Budget check', getRelativeTime(1, 12)],
    ['emala', 'purchase-9', 'Budget check', getRelativeTime(2, 12)],
    ['emala', 'invoice-7', 'Check invoice', getRelativeTime(5, 12)],
  ];
  return rows.map(([assigneeId, recordId, step, dueAt]) => ({ assigneeId, recordId, step, dueAt }));
}

function buildClosedTasks(): DemoTask[] {
  const budgetCheck = { assigneeId: 'emala', step: 'Budget check', state: 'approved' } as const;
  const purchaseApproval = { assigneeId: 'jnovakova', step: 'Approve purchase' };
  return [
    { ...budgetCheck, recordId: 'purchase-1', actedAt: getRelativeTime(-5, 10) },
    { ...budgetCheck, recordId: 'purchase-3', actedAt: getRelativeTime(-3, 14) },
    {
      ...budgetCheck,
      recordId: 'purchase-2',
      actedAt: getRelativeTime(-1, 11),
      comment: 'Covered by the hotel’s advance payment.',
    },
    {
      ...purchaseApproval,
      assigneeId: 'pdvorak',
      recordId: 'purchase-1',
      state: 'forwarded',
      targetUserId: 'jnovakova',
      actedAt: getRelativeTime(-4, 15),
      comment: 'Above my limit, please decide.',
    },
    {
      ...purchaseApproval,
      recordId: 'purchase-27',
      state: 'approved',
      actedAt: getRelativeTime(-1, 9),
    },
    {
      ...purchaseApproval,
      recordId: 'purchase-29',
      state: 'rejected',
      actedAt: getRelativeTime(-3, 13),
      comment: 'Too many for one order. Please split it by quarter.',
    },
    {
      ...purchaseApproval,
      recordId: 'purchase-30',
      state: 'approved',
      actedAt: getRelativeTime(-6, 8),
    },
  ];
}

export async function seedTasks(integration: AxiosInstance): Promise<void> {
  const tasks = [...buildClosedTasks(), ...buildOpenTasks()];
  await upsertItems(
    integration,
    'tasks',
    tasks.map((task, index) => ({ ...task, id: `task-${index + 1}` })),
  );
  await uploadFile(integration, {
    id: 'purchase-1-quote',
    parentType: 'record',
    parentId: 'purchase-1',
    fileName: 'Cenová nabídka.pdf',
    content: renderPdf(SUPPLIER_QUOTE),
  });
}
