import type { Printer } from '../src/services/printer';

/** In a browser, expo-print ignores the HTML and prints the app itself. This prints the HTML. */
export const browserPrinter: Printer = {
  printHtml(html) {
    document.querySelector('#print-frame')?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      id: 'print-frame',
      hidden: true,
      srcdoc: html,
    });
    return new Promise((resolve) => {
      frame.onload = () => resolve(frame.contentWindow?.print());
      document.body.append(frame);
    });
  },
};
