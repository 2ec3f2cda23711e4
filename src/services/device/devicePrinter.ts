import { printAsync, type FilePrintOptions, type PrintOptions } from 'expo-print';

import type { Printer } from '../printer';

/**
 * `width` and `height` are A4 in points; without them iOS lays the page out on US Letter.
 * `textZoom` keeps Android's system font scale from pushing the text onto a second page. Only the
 * types limit it to file output: both native functions read the same options record.
 */
const PAGE_OPTIONS: PrintOptions & Pick<FilePrintOptions, 'textZoom'> = {
  width: 595,
  height: 842,
  textZoom: 100,
};

/** iOS rejects when the user closes the dialog. Android resolves as soon as the dialog opens. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const devicePrinter: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ ...PAGE_OPTIONS, html });
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },
};
