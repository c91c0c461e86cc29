import { Orientation, printAsync } from 'expo-print';
import type { Printer } from './printer.types';

export function createPrinter(): Printer {
  return {
    printHtml: async (html) => {
      try {
        await printAsync({ html, orientation: Orientation.landscape });
        return 'opened';
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE') return 'cancelled';
        throw error;
      }
    },
  };
}
