import { TurboModuleRegistry } from 'react-native';
import { documents } from './documents';

// Only the native module is replaced, so the library's own JavaScript runs.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const pickerModule = { pick: jest.fn() };
  return {
    ...registry,
    getEnforcing: (name) =>
      name === 'RNDocumentPicker' ? pickerModule : registry.getEnforcing(name),
  };
});

const { pick } = TurboModuleRegistry.getEnforcing('RNDocumentPicker');
const FILE = { uri: 'file:///tmp/clients.csv', name: 'clients.csv', type: 'text/csv', size: 296 };

function createNativeError(code) {
  return Object.assign(new Error('Native failure'), { code });
}

beforeEach(() => pick.mockResolvedValue([FILE]));

it('returns the file as a form data part', async () => {
  expect(await documents.pickSpreadsheet()).toEqual({
    name: 'clients.csv',
    size: 296,
    formDataPart: { uri: FILE.uri, name: 'clients.csv', type: 'text/csv' },
  });
});

it('offers CSV, TSV and XLSX files', async () => {
  await documents.pickSpreadsheet();

  expect(pick.mock.lastCall[0].type).toEqual(
    expect.arrayContaining([
      'public.comma-separated-values-text',
      'public.tab-separated-values-text',
      'org.openxmlformats.spreadsheetml.sheet',
    ]),
  );
});

it('supplies the name and type that an upload needs when the provider gives none', async () => {
  pick.mockResolvedValue([{ uri: 'content://documents/7', name: null, type: null, size: null }]);

  expect((await documents.pickSpreadsheet()).formDataPart).toEqual({
    uri: 'content://documents/7',
    name: 'Client list',
    type: 'application/octet-stream',
  });
});

it('returns null when the user cancels', async () => {
  pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

  expect(await documents.pickSpreadsheet()).toBeNull();
});

it("replaces the library's error message with one for users", async () => {
  pick.mockRejectedValue(createNativeError('UNABLE_TO_OPEN_FILE_TYPE'));

  await expect(documents.pickSpreadsheet()).rejects.toThrow("That file couldn't be opened");
});

it('rejects a file that the provider could not read', async () => {
  pick.mockResolvedValue([{ ...FILE, error: 'Permission denied' }]);

  await expect(documents.pickSpreadsheet()).rejects.toThrow("That file couldn't be opened");
});
