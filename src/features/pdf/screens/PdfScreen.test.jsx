import { screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { getInvoicePdf } from '../pdfSources';
import { PdfScreen } from './PdfScreen';

const FILE = { uri: 'file:///Invoice-12.pdf' };

async function renderPdf(downloadFile = jest.fn().mockResolvedValue(FILE)) {
  const pdf = { downloadFile, shareFile: jest.fn().mockResolvedValue(), Viewer: View };
  const source = getInvoicePdf({ id: 'invoice-1', number: 12 });
  await renderScreen(PdfScreen, { params: { source }, adapters: { pdf } });
  return pdf;
}

it('sends the session token in a header, not in the URL', async () => {
  const { downloadFile } = await renderPdf();

  await screen.findByRole('button', { name: 'Share PDF' });

  expect(downloadFile).toHaveBeenCalledWith({
    url: expect.stringMatching(/\/invoices\/invoice-1\/pdf$/),
    headers: { Authorization: expect.stringMatching(/^Bearer ./) },
    fileName: 'Invoice-12.pdf',
  });
});

it('shares the downloaded file', async () => {
  const { shareFile } = await renderPdf();

  await userEvent.press(await screen.findByRole('button', { name: 'Share PDF' }));

  expect(shareFile).toHaveBeenCalledWith(FILE);
});

it('retries a failed download', async () => {
  await renderPdf(jest.fn().mockRejectedValueOnce(new Error('No signal')).mockResolvedValue(FILE));

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
});
