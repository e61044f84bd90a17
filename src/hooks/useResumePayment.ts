import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccount } from '../context/AccountContext';
import { getLatestAttemptRecordId } from '../repositories/paymentAttempts';

/** On launch, reopens a payment whose outcome the user has not seen. */
export function useResumePayment(): void {
  const { database, logger } = useAccount();
  const navigation = useNavigation();
  useEffect(() => {
    getLatestAttemptRecordId(database)
      .then(recordId => {
        if (recordId) {
          navigation.navigate('Payment', { recordId });
        }
      })
      .catch(error => logger.error('payments', 'getLatestAttemptRecordId failed', error));
  }, [database, logger, navigation]);
}
