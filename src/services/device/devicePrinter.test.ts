import { printAsync } from 'expo-print';

import { devicePrinter } from './devicePrinter';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

function rejectNextPrint(code: string) {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

test('prints on A4, whatever the system font scale', async () => {
  await devicePrinter.printHtml('<p>');
  expect(printAsync).toHaveBeenCalledWith({ html: '<p>', width: 595, height: 842, textZoom: 100 });
});

test('resolves when the user closes the iOS dialog', async () => {
  rejectNextPrint('ERR_PRINT_INCOMPLETE');
  await expect(devicePrinter.printHtml('<p>')).resolves.toBeUndefined();
});

test('rejects when the job fails', async () => {
  rejectNextPrint('ERR_PRINTING_JOB_FAILED');
  await expect(devicePrinter.printHtml('<p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
