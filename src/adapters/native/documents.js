import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';

const GENERIC_TYPE = 'application/octet-stream';

const SPREADSHEET_TYPES = [
  types.csv,
  types.xlsx,
  types.plainText,
  // Android apps often give a CSV attachment Excel's type or the generic one.
  Platform.select({
    android: ['text/tab-separated-values', 'application/csv', types.xls, GENERIC_TYPE],
    ios: ['public.tab-separated-values-text'],
  }),
].flat();

const FAILURE_MESSAGE = "That file couldn't be opened. Save it to this phone and try again.";

/** Resolves to `{ name, size, formDataPart }`, or to null if the user cancels. */
async function pickSpreadsheet() {
  try {
    const [{ uri, name, size, type, error }] = await pick({ type: SPREADSHEET_TYPES });
    if (error) throw new Error(error);
    const fileName = name ?? 'Client list';
    return {
      name: fileName,
      size,
      formDataPart: { uri, name: fileName, type: type ?? GENERIC_TYPE },
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw new Error(FAILURE_MESSAGE, { cause: error });
  }
}

export const documents = { pickSpreadsheet };
