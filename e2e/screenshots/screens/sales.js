const getDesignParams = ({ design }) => ({ designId: design.id });
const getOpportunityParams = ({ sentEstimate }) => ({ opportunityId: sentEstimate.opportunityId });

export const SALES_SCREENS = [
  { route: 'Dashboard', isTab: true },
  { route: 'Clients', isTab: true },
  { route: 'Pipeline', isTab: true },
  { route: 'More', isTab: true, states: ['filled'] },
  { route: 'ClientDetail', getParams: ({ invoice }) => ({ clientId: invoice.clientId }) },
  { route: 'ClientForm', states: ['filled', 'offline'] },
  { route: 'PropertyDetail', getParams: ({ invoice }) => ({ propertyId: invoice.propertyId }) },
  {
    route: 'PropertyForm',
    getParams: ({ invoice: { clientId, propertyId } }) => ({ clientId, propertyId }),
  },
  { route: 'DesignStudio', variant: 'start' },
  {
    route: 'DesignStudio',
    getParams: ({ design }) => ({ propertyId: design.propertyId, designId: design.id }),
  },
  { route: 'DesignVideo', getParams: getDesignParams },
  { route: 'DesignStill', getParams: getDesignParams },
  { route: 'QuickMeasure', variant: 'start' },
  {
    route: 'QuickMeasure',
    getParams: ({ measurement: { id, propertyId } }) => ({ propertyId, measurementId: id }),
  },
  { route: 'OpportunityDetail', getParams: getOpportunityParams },
  { route: 'OpportunityForm', getParams: getOpportunityParams },
  { route: 'NewLead', states: ['filled', 'offline'] },
  { route: 'FollowUps' },
  { route: 'Search', interact: (page) => page.getByRole('searchbox').last().fill('demo') },
  { route: 'Inbox' },
  { route: 'Thread', getParams: ({ clientId }) => ({ clientId }) },
  { route: 'Notifications' },
];
