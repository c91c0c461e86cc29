export type Printer = {
  /** Opens the print dialog in landscape. Images must be data URIs. Android never reports `cancelled`. */
  printHtml: (html: string) => Promise<'opened' | 'cancelled'>;
};
