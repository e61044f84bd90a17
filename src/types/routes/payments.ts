export type PaymentRoutes = {
  Payment: { recordId: string; paymentId?: string };
};
