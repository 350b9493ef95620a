import { printAsync } from 'expo-print';

import { createPrinter } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const createCodedError = (code) => Object.assign(new Error(code), { code });

test('closing the print dialog on iOS is not an error', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));

  await expect(createPrinter().printFile({ uri: 'file:///page.pdf' })).resolves.toBeUndefined();
});

test('a failed print job is an error', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED'));

  await expect(createPrinter().printFile({ uri: 'file:///page.pdf' })).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
