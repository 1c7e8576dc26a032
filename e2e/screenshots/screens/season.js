import { chooseFile } from '../../support/controls';
import { createCsvFile } from '../../support/imports';
import { pressButtons } from './interactions';

const FILE_WITH_PROBLEMS = createCsvFile(
  'Name,Email,Phone,Address,Last season price',
  'Ann Lee,ann@import.example,312-555-0142,"12 Elm St, Demoville, IL",$840',
  'Jordan Sample,client@demo.example,,"124 Holly Ln, Demoville, IL",$1200',
  'Maximiliana Featherstonehaugh-Wolfeschlegel,not an email,,"9 Oak Ave, Demoville, IL",',
  ',,,,$610',
);

/** Uploads `file`, presses `buttonNames`, and waits for `expectedText`. */
function createImportVariant(variant, { file, buttonNames = [], expectedText }) {
  return {
    route: 'ImportClients',
    resultRoute: 'ImportReview',
    variant,
    interact: async (page) => {
      await chooseFile(page, 'Choose file', file);
      await pressButtons(...buttonNames)(page);
      await page.getByText(expectedText).last().waitFor();
    },
    states: ['filled'],
  };
}

const getSeasonParams = ({ season }) => ({ season });
const getReviewParams = ({ season }) => ({ terms: { season, priceChangePct: 4 }, notes: '' });

export const SEASON_SCREENS = [
  { route: 'SeasonBoard' },
  { route: 'SeasonHomes', getParams: ({ season }) => ({ season, stage: 'signed' }) },
  {
    route: 'SeasonHomes',
    variant: 'awaiting',
    getParams: ({ season }) => ({ season, stage: 'awaiting' }),
    states: ['filled'],
  },
  { route: 'RenewalTerms', getParams: getSeasonParams, states: ['filled', 'offline'] },
  { route: 'RenewalReview', getParams: getReviewParams },
  {
    route: 'RenewalReview',
    variant: 'offer',
    getParams: getReviewParams,
    interact: pressButtons(/price details/),
    states: ['filled'],
  },
  { route: 'ImportClients', states: ['filled', 'offline'] },
  createImportVariant('preview', { file: FILE_WITH_PROBLEMS, expectedText: 'columns matched' }),
  createImportVariant('no-names', {
    file: createCsvFile('Who,Email', 'Ann Lee,ann@import.example'),
    expectedText: 'Match columns',
  }),
  createImportVariant('no-rows', {
    file: createCsvFile('Name,Email'),
    expectedText: 'Choose another file',
  }),
  {
    ...createImportVariant('columns', {
      file: FILE_WITH_PROBLEMS,
      buttonNames: [/columns matched/],
      expectedText: 'Update preview',
    }),
    resultRoute: 'ImportColumns',
  },
  createImportVariant('result', {
    file: createCsvFile(
      'Name,Email',
      'Dee Imported,dee@import.example',
      'Eve Imported,not an email',
    ),
    buttonNames: ['Import 1 client'],
    expectedText: '1 client added',
  }),
  { route: 'UnpinnedProperties' },
  { route: 'PlacePin', getParams: ({ unpinnedProperty }) => ({ propertyId: unpinnedProperty.id }) },
];
