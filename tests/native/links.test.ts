import { Linking } from 'react-native';
import Share from 'react-native-share';
import { nativeLinks } from '../../src/services/native/links';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

  await expect(nativeLinks.openUrl('tel:+420000111222')).rejects.toThrow('No Activity found');
});

test('shares text without treating a closed sheet as an error', async () => {
  await nativeLinks.shareText({ title: 'Receipt', text: 'CZK 12,480.00' });

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'CZK 12,480.00', failOnCancel: false }),
  );
});
