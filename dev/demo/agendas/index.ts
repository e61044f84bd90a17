import { ASSET_AGENDA } from './assets';
import { CUSTOMER_AGENDA } from './customers';
import { INVOICE_AGENDA } from './invoices';
import { PURCHASE_REQUEST_AGENDA } from './purchaseRequests';
import { SERVICE_ORDER_AGENDA } from './serviceOrders';

export const DEMO_AGENDAS = [
  SERVICE_ORDER_AGENDA,
  CUSTOMER_AGENDA,
  INVOICE_AGENDA,
  ASSET_AGENDA,
  PURCHASE_REQUEST_AGENDA,
];
