/** "5:00 PM". */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const hour = Math.floor(minuteOfDay / 60);
  return `${hour % 12 || 12}:${String(minuteOfDay % 60).padStart(2, '0')} ${hour < 12 ? 'AM' : 'PM'}`;
}

export const TIME_PRESETS = [
  { label: 'Breakfast', value: 7 * 60 + 30 },
  { label: 'After school', value: 17 * 60 },
  { label: 'Evening', value: 19 * 60 },
];

export const reminderMessages = {
  title: 'Streak reminders',
  introduction: 'One gentle reminder a day, and none on a day with a finished lesson or quiz.',
  off: 'Off',
  everyDay: (minuteOfDay: number): string => `Daily at ${formatMinuteOfDay(minuteOfDay)}`,
  changeTime: (name: string): string => `Change the time for ${name}`,
  timeTitle: 'Reminder time',
  timePresets: 'Suggested times',
  hour: { label: 'Hour', decrease: '1 hour earlier', increase: '1 hour later' },
  minutes: { label: 'Minutes', decrease: '5 minutes earlier', increase: '5 minutes later' },
  pausedTitle: 'Reminders are paused',
  pausedText: 'They start again when Orbitling is unlocked.',
  deniedTitle: 'Notifications are off',
  deniedText: "To get reminders, allow notifications for Orbitling in this device's settings.",
  disableAll: 'Turn reminders off',
  emptyTitle: 'No one to remind yet',
  emptyText: 'Each profile can have its own reminder time.',
  createProfile: 'Create a profile',
  schedulingFailed: "Reminders couldn't be set on this device.",
  notificationTitle: (name: string): string => `Ready for some space, ${name}?`,
  notificationBody: (streakDays: number): string =>
    streakDays > 0
      ? `One lesson or quiz today makes it ${streakDays + 1} days in a row.`
      : 'Tycho has a new Daily Challenge for you.',
};
