import type { NotificationScheduler, ScheduledNotification } from '../src/platform/notification-scheduler.types';
import type { FakeContext } from './fake-context.types';
import { createFakePermission } from './permission.fake';

export type FakeNotificationScheduler = NotificationScheduler & {
  getScheduledNotifications: () => readonly ScheduledNotification[];
  getPromptCount: () => number;
};

export function createFakeNotificationScheduler({ options, clock }: FakeContext): FakeNotificationScheduler {
  const getOption = (): string => options.getState().notifications;
  const permission = createFakePermission('"Orbitling" would like to send you notifications', getOption);
  let scheduledNotifications: readonly ScheduledNotification[] = [];
  return {
    getScheduledNotifications: () => scheduledNotifications,
    getPromptCount: permission.getPromptCount,
    hasPermission: async () => {
      const isUndecided = getOption() === 'prompt' && permission.getPromptCount() === 0;
      return !isUndecided && (await permission.request()) === 'granted';
    },
    requestPermission: permission.request,
    replaceNotifications: async (notifications) => {
      scheduledNotifications = [];
      for (const { id, timeMs } of notifications) {
        if (getOption() === 'failing') throw new Error(`Could not schedule notification "${id}"`);
        if (timeMs <= clock.getNow().getTime()) throw new Error(`timeMs of notification "${id}" is in the past`);
      }
      scheduledNotifications = notifications;
    },
  };
}
