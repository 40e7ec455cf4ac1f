import { PUSH_KINDS, type PushTarget } from '@rehab-sport/contract';
import { isRunningInExpoGo } from 'expo';
import type { Notification, NotificationResponse } from 'expo-notifications';
import { t } from '@/i18n';
import type { PushGateway } from './gateway';

function targetOf({ request }: Notification): PushTarget | undefined {
  const { kind: sent, id } = request.content.data ?? {};
  const kind = PUSH_KINDS.find((known) => known === sent);
  return kind && typeof id === 'string' ? { kind, id } : undefined;
}

function createGateway(): PushGateway {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing it throws in Expo Go
  const notifications: typeof import('expo-notifications') = require('expo-notifications');

  return {
    async requestPermission() {
      // Android asks only once there is a channel.
      await notifications.setNotificationChannelAsync('default', {
        name: t('tabs.index'),
        importance: notifications.AndroidImportance.HIGH,
      });
      return (await notifications.requestPermissionsAsync()).granted;
    },
    hasPermission: async () => (await notifications.getPermissionsAsync()).granted,
    // The phone's own token. Expo's would send every push through Expo's servers.
    getToken: async () => String((await notifications.getDevicePushTokenAsync()).data),

    onReceive(handler) {
      const subscription = notifications.addNotificationReceivedListener((notification) => {
        const target = targetOf(notification);
        const { title, body } = notification.request.content;
        if (target) handler({ ...target, title: title ?? '', message: body ?? '' });
      });
      return () => subscription.remove();
    },

    onTap(handler) {
      function pass(response: NotificationResponse | null) {
        const target = response && targetOf(response.notification);
        if (!target) return;
        notifications.clearLastNotificationResponse();
        handler({ ...target, key: response.notification.request.identifier });
      }
      const subscription = notifications.addNotificationResponseReceivedListener(pass);
      pass(notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}

export const phoneGateway = isRunningInExpoGo() ? undefined : createGateway();
