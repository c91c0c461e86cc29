/** Both calls leave the app, so callers pass the parent gate first. */
export type SystemLinks = {
  openSettings: () => Promise<void>;
  openUrl: (url: string) => Promise<void>;
};
