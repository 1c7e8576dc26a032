import { chooseFile } from '../../src/adapters/browser/chooseFile';

/** Stands in for the phone's document picker with the browser's file chooser. */
export const documents = {
  async pickSpreadsheet() {
    const file = await chooseFile('.csv,.tsv,.txt,.xlsx');
    return file && { name: file.name, size: file.size, formDataPart: file };
  },
};
