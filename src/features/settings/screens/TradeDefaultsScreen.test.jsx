import { screen, userEvent } from '@testing-library/react-native';
import { flushUpdates, renderScreen } from '../../../../dev/testing/renderApp';
import { TradeDefaultsScreen } from './TradeDefaultsScreen';

const BULB = { spacingInches: 12, watts: 0.8 };
const COMPANY = {
  version: 3,
  installMinutesPerFoot: 2,
  takedownLabourPct: 25,
  lightingDefaults: {
    c9: BULB,
    c7: BULB,
    mini: BULB,
    icicle: BULB,
    permanent: BULB,
    maxBulbsPerFeed: 200,
    maxConnectedMiniWatts: 210,
    maxCircuitWatts: 1440,
    extraCordPct: 10,
  },
};

async function saveC9Spacing(text) {
  const { server } = await renderScreen(TradeDefaultsScreen, {
    routes: { 'GET /company': COMPANY, 'PATCH /company': COMPANY },
  });
  await userEvent.paste(await screen.findByLabelText('C9 spacing'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  await flushUpdates();
  return server.getRequests('PATCH /company');
}

it('saves a changed spacing with the other defaults unchanged', async () => {
  const [request] = await saveC9Spacing('15');

  expect(request.body).toEqual({
    ...COMPANY,
    lightingDefaults: { ...COMPANY.lightingDefaults, c9: { ...BULB, spacingInches: 15 } },
  });
});

it('refuses a spacing that is out of range', async () => {
  const requests = await saveC9Spacing('60');

  expect(screen.getByText('Enter 2 to 48 inches')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});
