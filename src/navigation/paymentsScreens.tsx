import { PaymentScreen } from '../screens/payment/PaymentScreen';
import { formScreenOptions, RootStack } from './RootStack';

export const paymentsScreens = (
  <RootStack.Screen name="Payment" component={PaymentScreen} options={formScreenOptions} />
);
