import { Linking } from 'react-native';
import Share from 'react-native-share';
import type { LinksService } from '../links';

export const nativeLinks: LinksService = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
  async shareText({ title, text }) {
    await Share.open({ title, subject: title, message: text, failOnCancel: false });
  },
};
