import { Linking } from 'react-native';
import { browser } from './browser';

const PAGE_URL = 'https://checkout.example/pay';

it("opens the page in the system's browser", async () => {
  await browser.openPage(PAGE_URL);

  expect(Linking.openURL).toHaveBeenCalledWith(PAGE_URL);
});

it('rejects when no app opens the page', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Could not open URL'));

  await expect(browser.openPage(PAGE_URL)).rejects.toThrow('Could not open URL');
});
