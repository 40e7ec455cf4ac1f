import { PUSH_KINDS, type PushTarget } from '@rehab-sport/contract';
import { isRunningInExpoGo } from 'expo';
import type { Notification, NotificationResponse } from 'expo-notifications';
import { t } from '@/i18n';
import { secureStorage } from '@/platform/secure-storage';
import type { PushGateway } from './gateway';

const TAPS_KEY = 'tapped-pushes';
const TAPS_KEPT = 20;

/** A tap that starts the app is reported twice. Android reports it again whenever it restores the killed app. */
function isFirstReport(tap: string) {
  const earlier = secureStorage.getItem(TAPS_KEY)?.split('\n') ?? [];
  secureStorage.setItem(TAPS_KEY, [...new Set([tap, ...earlier])].slice(0, TAPS_KEPT).join('\n'));
  return !earlier.includes(tap);
}

function targetOf({ request }: Notification): PushTarget | undefined {
  const { kind: sent, id } = request.content.data ?? {};
  const kind = PUSH_KINDS.find((known) => known === sent);
  return kind && typeof id === 'string' ? { kind, id } : undefined;
}

function createGateway(): PushGateway {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing it throws in Expo Go
  const notifications: typeof import('expo-notifications') = require('expo-notifications');

  /** Android asks for permission only once there is a channel, and shows a push without one quietly, as "Miscellaneous". */
  async function withChannel(permission: () => Promise<{ granted: boolean }>) {
    await notifications.setNotificationChannelAsync('default', {
      name: t('tabs.index'),
      importance: notifications.AndroidImportance.HIGH,
    });
    return (await permission()).granted;
  }

  return {
    requestPermission: () => withChannel(notifications.requestPermissionsAsync),
    hasPermission: () => withChannel(notifications.getPermissionsAsync),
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
        const { request, date } = response.notification;
        if (isFirstReport(`${request.identifier} ${date}`)) handler(target);
      }
      const subscription = notifications.addNotificationResponseReceivedListener(pass);
      pass(notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}

export const phoneGateway = isRunningInExpoGo() ? undefined : createGateway();
