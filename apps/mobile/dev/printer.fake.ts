import type { Printer } from '../src/platform/printer.types';
import { IS_BROWSER } from './browser/environment';
import { printPage } from './browser/output';
import type { FakeContext } from './fake-context.types';

export type FakePrinter = Printer & { printedHtml: string[] };

export function createFakePrinter({ options }: FakeContext): FakePrinter {
  const printedHtml: string[] = [];
  return {
    printedHtml,
    printHtml: async (html) => {
      const { printer } = options.getState();
      if (printer === 'failing') throw new Error('Printing job encountered an error');
      if (printer === 'cancelled') return 'cancelled';
      printedHtml.push(html);
      if (IS_BROWSER) printPage(html);
      return 'opened';
    },
  };
}
