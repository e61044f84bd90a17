import { buildAssets } from './agendas/assets';
import { buildCustomers } from './agendas/customers';
import { buildInvoices } from './agendas/invoices';
import { buildPurchaseRequests } from './agendas/purchaseRequests';
import { buildServiceOrders } from './agendas/serviceOrders';
import type { DemoRecord } from './demoRecord';

/** Each record follows the records that it refers to. */
export function buildDemoRecords(): DemoRecord[] {
  const customers = buildCustomers();
  return [
    ...customers,
    ...buildServiceOrders(customers),
    ...buildInvoices(customers),
    ...buildAssets(),
    ...buildPurchaseRequests(),
  ];
}
