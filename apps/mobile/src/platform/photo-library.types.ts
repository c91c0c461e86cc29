export type PhotoLibrary = {
  /** Asks for permission to add photos, not to read them. The system prompts at most once. */
  requestPermission: () => Promise<'granted' | 'denied'>;
  saveImage: (uri: string) => Promise<void>;
};
