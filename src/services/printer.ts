export interface Printer {
  /** Opens the system print dialog. Resolves also when the user cancels; rejects on a failure. */
  printHtml(html: string): Promise<void>;
}
