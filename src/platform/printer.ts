import type { Size } from '../domain/geometry';

export interface PdfOptions {
  /** In points. */
  page: Size;
  /** In points, on every side. The default is 0. The printer adds the `@page` rule, so the HTML has none. */
  margin?: number;
  outputUri: string;
}

export interface Printer {
  /** Calls run one at a time and have a timeout. */
  printToPdf(html: string, options: PdfOptions): Promise<void>;
  /** Resolves on cancellation too. */
  openPrintDialog(pdfUri: string, page: Size): Promise<void>;
}
