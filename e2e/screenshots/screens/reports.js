import { pressButtons } from './interactions';

const QUESTIONS = {
  schedule: "What's on tomorrow?",
  invoices: 'Who owes money?',
  stock: "What's low in stock?",
  openings: 'When is the next opening?',
  pipeline: "How's the pipeline?",
  draft: 'Draft an estimate for Jordan Sample with 120 ft of C9',
};

const REPORT_VARIANTS = ['aging', 'sales-tax', 'win-rate', 'crew-hours'].map((reportName) => ({
  route: 'Report',
  variant: reportName,
  getParams: () => ({ reportName }),
  states: ['filled'],
}));

const RECORD_TITLES = {
  aging: 'Unpaid invoices',
  'win-rate': 'Leads',
  'crew-hours': 'Finished jobs',
};

function getRecordParams(reportName, title) {
  return { reportName, title, range: {}, filters: {} };
}

const RECORD_VARIANTS = Object.entries(RECORD_TITLES).map(([reportName, title]) => ({
  route: 'ReportRecords',
  variant: reportName,
  getParams: () => getRecordParams(reportName, title),
  states: ['filled'],
}));

const ANSWER_VARIANTS = Object.entries(QUESTIONS).map(([variant, question]) => ({
  route: 'Assistant',
  variant,
  interact: async (page) => {
    await page.getByRole('textbox', { name: 'Question' }).fill(question);
    await pressButtons(/^Ask$/)(page);
  },
  states: ['filled'],
}));

export const REPORT_SCREENS = [
  { route: 'Reports', states: ['filled'] },
  {
    route: 'Report',
    getParams: () => ({ reportName: 'revenue' }),
    states: ['filled', 'empty', 'loading', 'error', 'offline'],
  },
  ...REPORT_VARIANTS,
  { route: 'ReportRecords', getParams: () => getRecordParams('revenue', 'Payments') },
  ...RECORD_VARIANTS,
  { route: 'Assistant', states: ['filled', 'loading', 'error', 'offline'] },
  ...ANSWER_VARIANTS,
  { route: 'Export' },
];
