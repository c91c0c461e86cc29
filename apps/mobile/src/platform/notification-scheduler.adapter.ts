import notifee, { AuthorizationStatus, TriggerType, type NotificationSettings } from '@notifee/react-native';
import { colors } from '@orbitling/ui';
import type { NotificationScheduler } from './notification-scheduler.types';

const ANDROID_OPTIONS = {
  channelId: 'reminders',
  // The drawable that app.config.ts adds.
  smallIcon: 'notification_icon',
  color: colors.background.feature,
  // Without a press action, Android does not open the app.
  pressAction: { id: 'default' },
};

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export function createNotificationScheduler(): NotificationScheduler {
  // Notifee logs a warning for each background event while no handler is set.
  notifee.onBackgroundEvent(async () => {});

  return {
    hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission({ badge: false })) ? 'granted' : 'denied',
    replaceNotifications: async (notifications, channelName) => {
      await notifee.cancelAllNotifications();
      if (notifications.length > 0) await notifee.createChannel({ id: ANDROID_OPTIONS.channelId, name: channelName });
      // One trigger each, because a repeating trigger on iOS ignores its start date.
      for (const { timeMs, ...content } of notifications) {
        await notifee.createTriggerNotification(
          { ...content, android: ANDROID_OPTIONS },
          { type: TriggerType.TIMESTAMP, timestamp: timeMs },
        );
      }
    },
  };
}
