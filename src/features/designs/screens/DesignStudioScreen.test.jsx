import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createPage } from '../../../../dev/testing/billingFixtures';
import { flushUpdates, renderScreen } from '../../../../dev/testing/renderApp';
import { DEFAULT_STYLE } from '../lightOptions';
import { DesignStudioScreen } from './DesignStudioScreen';

const PHOTO = { key: 'photo-1', url: '/photo', thumbnailUrl: '/small', width: 800, height: 600 };
const PROPERTY = { id: 'property-1', clientId: 'client-1', address: '1 Elm St', photos: [PHOTO] };
const EAVE_POINTS = [100, 500].map((x) => [x, 200]);
const DOOR_POINTS = [100, 260].map((x) => [x, 500]);
const MEASUREMENT = {
  photo: PHOTO,
  references: [{ name: 'Garage', points: DOOR_POINTS, feet: 16, heightFeet: null }],
  lines: [{ name: 'Eave', points: EAVE_POINTS, overrideFeet: null, referenceIndex: 0 }],
};
const PICTURES = { mockup: { ...PHOTO, key: 'mockup-1' }, frames: [], timing: null };
const DESIGN = {
  ...PICTURES,
  id: 'design-1',
  version: 2,
  renderId: 'render-0',
  photo: PHOTO,
  linesConfirmed: true,
  approvedAt: null,
  scene: { ...DEFAULT_STYLE, ...MEASUREMENT, trees: [], wreaths: [], windows: [] },
};
const C9_PRODUCT = { name: 'C9 roofline lights', unit: 'ft', unitPrice: 800, lightType: 'c9' };

function createRender({ body }) {
  return { ...PICTURES, id: `render-${body.colour}`, status: 'ready', scene: body };
}

async function renderStudio(routes, params = { photoKey: PHOTO.key }) {
  const result = await renderScreen(DesignStudioScreen, {
    params: { propertyId: PROPERTY.id, ...params },
    routes: {
      'GET /properties/:id': PROPERTY,
      'GET /measurements': createPage([]),
      'GET /products': createPage([C9_PRODUCT]),
      'POST /rooflines/suggest': { status: 'ready', lines: [{ points: EAVE_POINTS }] },
      'POST /designs/generate': createRender,
      'GET /designs/:id': DESIGN,
      'POST /designs': DESIGN,
      'PATCH /designs/:id': DESIGN,
      ...routes,
    },
  });
  await fireEvent(await screen.findByTestId('mockup-stage'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 400 } },
  });
  return result;
}

async function press(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

it('lights the suggested rooflines with no tracing', async () => {
  const { server } = await renderStudio();

  await press('button', 'Generate');

  expect(await screen.findByRole('img', { name: 'Mockup: Warm white C9' })).toBeOnTheScreen();
  expect(server.getRequests('POST /designs/generate')[0].body.lines[0].points).toEqual(EAVE_POINTS);
});

it('shows progress while the render is pending', async () => {
  const pendingRender = { id: 'render-1', status: 'pending' };
  await renderStudio({
    'POST /designs/generate': pendingRender,
    'GET /renders/:id': pendingRender,
  });

  await press('button', 'Generate');

  expect(screen.getByRole('progressbar', { name: 'Hanging the lights' })).toBeOnTheScreen();
});

it('renders again on Retry after a failure', async () => {
  const { server } = await renderStudio({
    'POST /designs/generate': { id: 'render-1', status: 'pending' },
    'GET /renders/:id': { status: 'failed', code: 'timeout', message: 'This took too long.' },
  });
  await press('button', 'Generate');
  await act(async () => server.emitEvent({ type: 'render', id: 'render-1' }));
  await screen.findByText('This took too long.');
  server.addRoutes({ 'POST /designs/generate': createRender });

  await press('button', 'Retry');

  expect(await screen.findByRole('img', { name: 'Mockup: Warm white C9' })).toBeOnTheScreen();
});

it('asks for a trace when no roofline is found', async () => {
  await renderStudio({ 'POST /rooflines/suggest': { status: 'ready', lines: [] } });

  await press('button', 'Generate');

  expect(await screen.findByText('Tap along the roofline')).toBeOnTheScreen();
});

it('reuses the render of a style that was already shown', async () => {
  const { server } = await renderStudio();
  await press('button', 'Generate');

  await press('radio', 'Red');
  await press('radio', 'Warm white');

  expect(server.getRequests('POST /designs/generate')).toHaveLength(2);
});

it('asks for confirmation and then a scale before pricing suggested lines', async () => {
  const { server } = await renderStudio();
  await press('button', 'Generate');

  await press('button', 'Use in estimate');
  await press('button', 'Lines look right');

  expect(screen.getByText('Set the scale')).toBeOnTheScreen();
  expect(server.getRequests('POST /designs')).toHaveLength(0);
});

it("prices the photo's saved measurement at once", async () => {
  const { getCurrentRoute } = await renderStudio({
    'GET /measurements': createPage([MEASUREMENT]),
  });
  await press('button', 'Generate');

  await press('button', 'Use in estimate');

  expect(getCurrentRoute()).toMatchObject({
    name: 'EstimateEditor',
    params: { designId: DESIGN.id, lineItems: [{ qty: 40, unitPrice: 800 }] },
  });
});

it('opens a saved design without rendering it', async () => {
  const { server } = await renderStudio({}, { designId: DESIGN.id });

  expect(screen.getByRole('img', { name: 'Mockup: Warm white C9' })).toBeOnTheScreen();
  expect(server.getRequests('POST /designs/generate')).toHaveLength(0);
});

it('saves changes to an approved design as a copy', async () => {
  const approvedDesign = { ...DESIGN, approvedAt: '2026-11-02T15:00:00Z' };
  const { server } = await renderStudio(
    { 'GET /designs/:id': approvedDesign },
    { designId: DESIGN.id },
  );
  await press('radio', 'Red');

  await press('button', 'Save copy');

  expect(server.getRequests('POST /designs')[0].body.renderId).toBe('render-red');
});
