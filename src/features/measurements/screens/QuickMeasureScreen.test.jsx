import { screen, userEvent } from '@testing-library/react-native';
import { createNetworkError, HttpError } from '../../../../dev/inMemoryAccounts';
import { flushUpdates, renderScreen } from '../../../../dev/testing/renderApp';
import { layOutCanvas, tapCanvas } from '../../../../dev/testing/traceCanvas';
import { QuickMeasureScreen } from './QuickMeasureScreen';

const PHOTO = {
  key: 'photo-1',
  url: '/photo',
  thumbnailUrl: '/thumbnail',
  width: 800,
  height: 600,
};
const PROPERTY = { id: 'property-1', clientId: 'client-1', address: '1 Elm St', photos: [PHOTO] };
const DOOR_POINTS = [100, 260].map((x) => [x, 500]);
const EAVE_POINTS = [100, 500].map((x) => [x, 200]);
const MEASUREMENT = {
  id: 'measurement-1',
  version: 3,
  propertyId: PROPERTY.id,
  photo: PHOTO,
  references: [{ name: 'Garage', points: DOOR_POINTS, feet: 16, heightFeet: null }],
  lines: [{ name: 'Eave', points: EAVE_POINTS, overrideFeet: null, referenceIndex: 0, feet: 40 }],
  totalFeet: 40,
  createdAt: '2026-11-02T15:00:00Z',
};
const NEW_PARAMS = { propertyId: PROPERTY.id, photoKey: PHOTO.key };
const SAVED_PARAMS = { measurementId: MEASUREMENT.id };

function renderQuickMeasure(params, routes) {
  return renderScreen(QuickMeasureScreen, {
    params,
    routes: {
      'GET /properties/:id': PROPERTY,
      'GET /measurements': { items: [MEASUREMENT], nextCursor: null },
      'GET /measurements/:id': MEASUREMENT,
      'POST /measurements': MEASUREMENT,
      'PATCH /measurements/:id': MEASUREMENT,
      'DELETE /measurements/:id': () => null,
      ...routes,
    },
  });
}

async function renderEditor(params, routes) {
  const result = await renderQuickMeasure(params, routes);
  await layOutCanvas(PHOTO);
  return result;
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}

async function traceEave() {
  await tapCanvas(...DOOR_POINTS);
  await pressButton('Double garage door, 16 ft');
  await tapCanvas(...EAVE_POINTS);
}

async function typeTrueLength(text) {
  await pressButton('Eave, 40 ft');
  await userEvent.paste(screen.getByPlaceholderText(`12.5 or 12' 6"`), text);
  await pressButton('Apply');
}

it('offers no estimate before a scale is set', async () => {
  await renderEditor(NEW_PARAMS);

  expect(screen.getByText('Set the scale')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use in estimate' })).toBeNull();
});

it('measures a line with a preset scale', async () => {
  await renderEditor(NEW_PARAMS);

  await traceEave();

  expect(screen.getByRole('heading', { name: '40 ft' })).toBeOnTheScreen();
});

it('saves the measurement and passes its footage to the estimate editor', async () => {
  const { server, getCurrentRoute } = await renderEditor(NEW_PARAMS);
  await traceEave();

  await pressButton('Use in estimate');

  expect(server.getRequests('POST /measurements')).toMatchObject([
    { body: { ...NEW_PARAMS, lines: [{ points: EAVE_POINTS }] } },
  ]);
  expect(getCurrentRoute()).toMatchObject({
    name: 'EstimateEditor',
    params: { clientId: PROPERTY.clientId, propertyId: PROPERTY.id, measuredItem: { qty: 40 } },
  });
});

it('keeps the trace when saving fails', async () => {
  await renderEditor(NEW_PARAMS, {
    'POST /measurements': () => {
      throw createNetworkError();
    },
  });
  await traceEave();

  await pressButton('Use in estimate');

  expect(screen.getByRole('heading', { name: '40 ft' })).toBeOnTheScreen();
});

it('asks before discarding an unsaved trace', async () => {
  await renderEditor(NEW_PARAMS);
  await traceEave();

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('replaces the traced length with a typed one', async () => {
  await renderEditor(SAVED_PARAMS);

  await typeTrueLength(`42' 6"`);

  expect(screen.getByRole('heading', { name: '42.5 ft' })).toBeOnTheScreen();
});

it('explains a length that cannot be read', async () => {
  await renderEditor(SAVED_PARAMS);

  await typeTrueLength('long');

  expect(screen.getByText(/Enter a length such as/)).toBeOnTheScreen();
});

it('sends the loaded version with an edit', async () => {
  const { server } = await renderEditor(SAVED_PARAMS);
  await typeTrueLength('42');

  await pressButton('Save');

  expect(server.getRequests('PATCH /measurements/:id')).toMatchObject([{ body: { version: 3 } }]);
});

it('deletes a saved measurement after confirmation', async () => {
  const { server } = await renderEditor(SAVED_PARAMS);

  await pressButton('Delete measurement');
  await pressButton('Delete');

  expect(server.getRequests('DELETE /measurements/:id')).toHaveLength(1);
});

it("shows the server's message when the measurement is gone", async () => {
  await renderQuickMeasure(SAVED_PARAMS, {
    'GET /measurements/:id': () => {
      throw new HttpError(404, 'Measurement not found');
    },
  });

  expect(screen.getByText('Measurement not found')).toBeOnTheScreen();
});

it("reopens one of the property's saved measurements", async () => {
  await renderQuickMeasure({ propertyId: PROPERTY.id });

  await pressButton(/1 line · Nov 2, 2026/);

  expect(await screen.findByRole('button', { name: 'Eave, 40 ft' })).toBeOnTheScreen();
});

it('asks for a photo when the property has none', async () => {
  const routes = { 'GET /properties/:id': { ...PROPERTY, photos: [] } };

  await renderQuickMeasure({ propertyId: PROPERTY.id }, routes);

  expect(screen.getByText('No photos yet')).toBeOnTheScreen();
});

describe('roofline tools', () => {
  const SUGGESTION = { status: 'ready', lines: [{ points: EAVE_POINTS }] };
  const SNAPPED_EAVE = { status: 'ready', lines: [{ points: [EAVE_POINTS[0], [510, 200]] }] };

  async function traceSnappedEave() {
    await renderEditor(NEW_PARAMS, { 'POST /rooflines/snap': SNAPPED_EAVE });
    await userEvent.press(screen.getByRole('switch', { name: 'Snap to edges' }));
    await traceEave();
    await screen.findByRole('heading', { name: '41 ft' });
  }

  it('offers the estimate only once suggested lines are confirmed', async () => {
    await renderEditor(SAVED_PARAMS, { 'POST /rooflines/suggest': SUGGESTION });
    await pressButton('Suggest rooflines');
    expect(screen.queryByRole('button', { name: 'Use in estimate' })).toBeNull();

    await pressButton('Lines look right');

    expect(screen.getByRole('button', { name: 'Use in estimate' })).toBeEnabled();
  });

  it('undoes a snap and keeps the tapped line', async () => {
    await traceSnappedEave();

    await pressButton('Undo');

    expect(screen.getByRole('heading', { name: '40 ft' })).toBeOnTheScreen();
  });
});
