import { createVariants, pressButtons, selectTab } from './interactions';

const getDesignParams = ({ design }) => ({ designId: design.id });
const getOpportunityParams = ({ sentEstimate }) => ({ opportunityId: sentEstimate.opportunityId });

const PIPELINE = { route: 'Pipeline', isTab: true };
const CLIENT_DETAIL = {
  route: 'ClientDetail',
  getParams: ({ invoice }) => ({ clientId: invoice.clientId }),
};
const PROPERTY_DETAIL = {
  route: 'PropertyDetail',
  getParams: ({ invoice }) => ({ propertyId: invoice.propertyId }),
};
const DESIGN_STUDIO = {
  route: 'DesignStudio',
  getParams: ({ design }) => ({ propertyId: design.propertyId, designId: design.id }),
};
const QUICK_MEASURE = {
  route: 'QuickMeasure',
  getParams: ({ measurement: { id, propertyId } }) => ({ propertyId, measurementId: id }),
};
const OPPORTUNITY_DETAIL = { route: 'OpportunityDetail', getParams: getOpportunityParams };
const THREAD = { route: 'Thread', getParams: ({ clientId }) => ({ clientId }) };

export const SALES_SCREENS = [
  { route: 'Dashboard', isTab: true },
  { route: 'Clients', isTab: true },
  PIPELINE,
  ...createVariants(PIPELINE, { move: pressButtons('Move Alice Fairbanks') }),
  { route: 'More', isTab: true, states: ['filled'] },
  CLIENT_DETAIL,
  ...createVariants(CLIENT_DETAIL, {
    timeline: selectTab('Timeline'),
    messages: selectTab('Messages'),
    payments: selectTab('Payments'),
    menu: pressButtons('More actions'),
  }),
  { route: 'ClientForm', states: ['filled', 'offline'] },
  ...createVariants({ route: 'ClientForm' }, { invalid: pressButtons('Save client') }),
  PROPERTY_DETAIL,
  ...createVariants(PROPERTY_DETAIL, { photo: pressButtons('View cover photo') }),
  {
    route: 'PropertyForm',
    getParams: ({ invoice: { clientId, propertyId } }) => ({ clientId, propertyId }),
  },
  { route: 'DesignStudio', variant: 'start' },
  DESIGN_STUDIO,
  ...createVariants(DESIGN_STUDIO, {
    lights: pressButtons('Edit lights'),
    colours: pressButtons('Custom colors'),
    share: pressButtons('Share design'),
  }),
  { route: 'DesignVideo', getParams: getDesignParams },
  { route: 'DesignStill', getParams: getDesignParams },
  { route: 'QuickMeasure', variant: 'start' },
  QUICK_MEASURE,
  ...createVariants(
    { route: 'QuickMeasure', getParams: PROPERTY_DETAIL.getParams },
    { photos: undefined, scale: pressButtons('Photo 1') },
  ),
  OPPORTUNITY_DETAIL,
  ...createVariants(OPPORTUNITY_DETAIL, {
    history: selectTab('Stage history'),
    followup: pressButtons('Follow-up'),
  }),
  { route: 'OpportunityForm', getParams: getOpportunityParams },
  { route: 'NewLead', states: ['filled', 'offline'] },
  ...createVariants({ route: 'NewLead' }, { invalid: pressButtons('Save lead') }),
  { route: 'FollowUps' },
  { route: 'Search', interact: (page) => page.getByRole('searchbox').last().fill('demo') },
  { route: 'Inbox' },
  THREAD,
  ...createVariants(THREAD, { attach: pressButtons('Attach') }),
  { route: 'Notifications' },
];
