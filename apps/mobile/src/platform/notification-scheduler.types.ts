export type ScheduledNotification = { id: string; title: string; body: string; timeMs: number };

/** Local notifications. Pressing one opens the app and selects no route. */
export type NotificationScheduler = {
  hasPermission: () => Promise<boolean>;
  /** After a refusal the system stops prompting, and only its settings can grant the permission. */
  requestPermission: () => Promise<'granted' | 'denied'>;
  /**
   * Removes every scheduled and shown notification, then schedules `notifications`. Rejects when a `timeMs` is in the
   * past. Android's settings list them under `channelName`.
   */
  replaceNotifications: (notifications: readonly ScheduledNotification[], channelName: string) => Promise<void>;
};
