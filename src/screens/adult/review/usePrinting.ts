import { useState } from 'react';

import { useServices } from '../../../hooks/useServices';
import { useAdultLock } from '../gate/adultLock';

type PrintStatus = 'idle' | 'printing' | 'failed';

interface Printing {
  printStatus: PrintStatus;
  printHtml: (html: string) => void;
}

export function usePrinting(): Printing {
  const { printer } = useServices();
  const { expectPrintDialog } = useAdultLock();
  const [printStatus, setPrintStatus] = useState<PrintStatus>('idle');

  function printHtml(html: string): void {
    setPrintStatus('printing');
    expectPrintDialog();
    printer.printHtml(html).then(
      () => setPrintStatus('idle'),
      () => setPrintStatus('failed'),
    );
  }

  return { printStatus, printHtml };
}
