import type { LinksService } from '../../src/services/links';
import { logDeviceEvent } from './deviceStore';

export const fakeLinks: LinksService = {
  openUrl: async url => logDeviceEvent(`Opened ${url}`),
  openSettings: async () => logDeviceEvent('Opened system settings'),
  shareText: async ({ title, text }) => logDeviceEvent(`Shared ${title}\n${text}`),
};
