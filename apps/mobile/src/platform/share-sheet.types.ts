export type ShareSheet = {
  /** Resolves when the sheet closes. Neither platform reports whether anything was shared. */
  shareImage: (uri: string) => Promise<void>;
  shareJsonFile: (fileName: string, contents: string) => Promise<void>;
};
