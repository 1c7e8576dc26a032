import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createCrewItem, WORKDAY_TIME } from '../../../dev/testing/crewRecords';
import { flushUpdates, renderApp, renderScreen } from '../../../dev/testing/renderApp';
import { App } from '../../app/App';
import { CrewJobScreen } from '../field/screens/CrewJobScreen';
import { listLabelBatches } from './labelSources';
import { applyQueuedMovements } from './queuedMovements';

const PROPERTY_ID = 'property-1';
const BIN_URL = `https://lights.example.com/b/${PROPERTY_ID}`;
const BIN = {
  id: 'bin-1',
  number: 'B-12',
  shelf: 'A3',
  contents: '',
  condition: 'good',
  status: 'stored',
};

beforeEach(() => jest.setSystemTime(WORKDAY_TIME));

function createCrewRoutes({ type = 'install', bins = [BIN], propertyId = PROPERTY_ID } = {}) {
  return {
    'GET /crew-schedule': { items: [createCrewItem({ type, propertyId })] },
    'GET /crew-installations': { items: [{ propertyId, details: {}, bins, photos: [] }] },
    'POST /bin-movements': {},
  };
}

async function pressControl(role, name) {
  await userEvent.press(screen.getByRole(role, { name }));
  await flushUpdates(1000);
}

describe("the crew's job screen", () => {
  function renderJob(options) {
    const routes = createCrewRoutes(options);
    return renderScreen(CrewJobScreen, { role: 'crew', params: { jobId: 'job-1' }, routes });
  }

  function getSentMovement(server) {
    return server.getRequests('POST /bin-movements')[0].body;
  }

  it('takes a bin out with one press at an install', async () => {
    const { server } = await renderJob();

    await pressControl('button', 'Take out Bin B-12');

    expect(getSentMovement(server)).toMatchObject({ binId: 'bin-1', status: 'out' });
  });

  it('sends only the changed details when a bin is put back', async () => {
    const { server } = await renderJob({ type: 'takedown', bins: [{ ...BIN, status: 'out' }] });

    await pressControl('button', 'Put back Bin B-12');
    await pressControl('radio', 'Needs repair');
    await pressControl('button', 'Save bin');

    expect(getSentMovement(server)).toMatchObject({ status: 'stored', condition: 'needs_repair' });
    expect(getSentMovement(server)).not.toHaveProperty('shelf');
  });
});

describe('applyQueuedMovements', () => {
  function createMovement(payload) {
    const defaults = { propertyId: PROPERTY_ID, binId: null, changes: { status: 'out' } };
    return { kind: 'moveBin', status: 'pending', payload: { ...defaults, ...payload } };
  }

  it('lists a new bin once, with its latest status', () => {
    const operations = ['out', 'stored'].map((status) =>
      createMovement({ number: 'C-4', changes: { status } }),
    );

    const bins = applyQueuedMovements({ propertyId: PROPERTY_ID }, operations);

    expect(bins).toMatchObject([{ number: 'C-4', status: 'stored', syncStatus: 'pending' }]);
  });

  it('does not restore a bin that the office deleted', () => {
    const operations = [createMovement({ binId: 'bin-1', number: 'B-12' })];

    expect(applyQueuedMovements({ propertyId: PROPERTY_ID, bins: [] }, operations)).toEqual([]);
  });
});

it('splits many labels into several PDFs', () => {
  expect(listLabelBatches(201)).toEqual([
    { offset: 0, labelCount: 200 },
    { offset: 200, labelCount: 1 },
  ]);
});

describe('a scanned label', () => {
  async function scanLabel() {
    const [, listener] = Linking.addEventListener.mock.calls.at(-1);
    await act(() => listener({ url: BIN_URL }));
    await flushUpdates(1000);
  }

  it('starts the app at the property for the office', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(BIN_URL);

    const { server } = await renderApp(App, {
      role: 'staff',
      routes: { 'GET /properties/:id': () => new Promise(() => {}) },
    });
    await flushUpdates(1000);

    expect(server.getRequests('GET /properties/:id')[0].path).toBe(`/properties/${PROPERTY_ID}`);
  });

  it("opens a crew member's job at the property each time", async () => {
    await renderApp(App, { role: 'crew', routes: createCrewRoutes() });
    await scanLabel();
    await pressControl('button', 'Back');

    await scanLabel();

    expect(screen.getByRole('button', { name: 'Take out Bin B-12' })).toBeOnTheScreen();
  });

  it("tells a crew member that the bin is for another crew's job", async () => {
    await renderApp(App, { role: 'crew', routes: createCrewRoutes({ propertyId: 'property-2' }) });

    await scanLabel();

    expect(screen.getByText('Not for one of your jobs')).toBeOnTheScreen();
  });
});
