const FORM_STATES = ['filled', 'offline'];

// Office staff see settings read-only.
const READ_ONLY_SCREENS = ['Settings', 'CompanyProfile', 'TradeDefaults', 'PriceBook'].map(
  (route) => ({ route, role: 'office', states: ['filled'] }),
);

export const SETTINGS_SCREENS = [
  { route: 'Settings' },
  { route: 'CompanyProfile' },
  { route: 'BillingSettings' },
  { route: 'CardAccount' },
  { route: 'TermsSettings' },
  { route: 'ReviewLinkSettings' },
  { route: 'TradeDefaults' },
  { route: 'BetaSettings' },
  { route: 'DriveTimeSettings' },
  { route: 'SchedulingSettings' },
  { route: 'PriceBook' },
  { route: 'ProductForm', getParams: ({ product }) => ({ product }), states: FORM_STATES },
  { route: 'ProjectTypes' },
  { route: 'ProjectTypeForm', states: FORM_STATES },
  { route: 'Staff' },
  { route: 'MemberForm', states: FORM_STATES },
  { route: 'Crews' },
  { route: 'CrewForm', getParams: ({ crew }) => ({ crew }) },
  ...READ_ONLY_SCREENS,
];
