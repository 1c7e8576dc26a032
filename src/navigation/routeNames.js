/** Every route, with its params. A `?` marks an optional param. */
export const ROUTES = Object.freeze({
  // Containers
  Main: 'Main', // { tab?: 'inbox', binPropertyId? }
  Tabs: 'Tabs',
  MyJobs: 'MyJobs',

  // Signed out
  SignIn: 'SignIn',
  SignInCode: 'SignInCode', // { email }

  // Tabs
  Dashboard: 'Dashboard',
  Clients: 'Clients',
  Pipeline: 'Pipeline', // { stage? }
  Calendar: 'Calendar', // { date? }
  Today: 'Today',
  Schedule: 'Schedule',
  More: 'More',
  PortalHome: 'PortalHome',
  PortalProposals: 'PortalProposals',
  PortalInvoices: 'PortalInvoices',
  PortalMessages: 'PortalMessages',

  // Company screens
  ClientDetail: 'ClientDetail', // { clientId }
  ClientForm: 'ClientForm', // { clientId? }
  ImportClients: 'ImportClients',
  ImportReview: 'ImportReview', // { importId }
  ImportColumns: 'ImportColumns', // { importId }
  UnpinnedProperties: 'UnpinnedProperties',
  PlacePin: 'PlacePin', // { propertyId }
  PropertyDetail: 'PropertyDetail', // { propertyId }
  PropertyForm: 'PropertyForm', // { clientId, propertyId? }
  // { propertyId?, designId?, photoKey?, estimateId? }. The last three need propertyId.
  DesignStudio: 'DesignStudio',
  DesignVideo: 'DesignVideo', // { designId }
  DesignStill: 'DesignStill', // { designId }
  QuickMeasure: 'QuickMeasure', // { propertyId?, measurementId?, photoKey? }
  OpportunityDetail: 'OpportunityDetail', // { opportunityId }
  OpportunityForm: 'OpportunityForm', // { opportunityId }
  NewLead: 'NewLead',
  FollowUps: 'FollowUps',
  JobList: 'JobList', // { filter: 'today' }
  MonthlyPayments: 'MonthlyPayments', // { month }, the month's first day
  Estimates: 'Estimates', // { status? }
  EstimateDetail: 'EstimateDetail', // { estimateId }
  // { estimateId?, clientId?, propertyId?, opportunityId?, supersedesEstimateId?, designId?,
  //   measuredItem?: { description, qty }, lineItems?: LineItem[], season? }
  EstimateEditor: 'EstimateEditor',
  ProposalPreview: 'ProposalPreview', // { estimateId }
  Invoices: 'Invoices', // { status? }
  InvoiceDetail: 'InvoiceDetail', // { invoiceId }
  Pdf: 'Pdf', // { source: { title, path } }
  InvoiceEditor: 'InvoiceEditor', // { invoiceId?, clientId?, propertyId?, jobId? }
  JobDetail: 'JobDetail', // { jobId }
  JobForm: 'JobForm', // { jobId?, date?, crewId? }
  Unscheduled: 'Unscheduled',
  ScheduleBatch: 'ScheduleBatch', // { jobIds }
  Routes: 'Routes', // { date?, crewId? }
  ReorderRoute: 'ReorderRoute', // { date, crewId }
  SeasonBoard: 'SeasonBoard', // { season? }
  SeasonHomes: 'SeasonHomes', // { season, stage }
  RenewalTerms: 'RenewalTerms', // { season }
  RenewalReview: 'RenewalReview', // { terms, notes }
  PlanSeason: 'PlanSeason', // { jobType? }
  PlanReview: 'PlanReview', // { planId }
  RainDay: 'RainDay', // { date, crewId? }
  Search: 'Search',
  Assistant: 'Assistant',
  Inbox: 'Inbox',
  Thread: 'Thread', // { clientId }
  Notifications: 'Notifications',
  Sync: 'Sync',

  // Inventory
  Inventory: 'Inventory', // { filter?: 'low' }; a tab for crews
  InventoryItem: 'InventoryItem', // { itemId }
  InventoryItemForm: 'InventoryItemForm', // { item? }
  // { kind: 'receipt' | 'transfer' | 'adjustment', itemId?, locationId? }
  StockMovement: 'StockMovement',
  UsageReview: 'UsageReview',

  // Installation records
  Installation: 'Installation', // { propertyId, address }
  CrewInstallation: 'CrewInstallation', // { job }
  LoadList: 'LoadList',

  // Storage bins
  StorageBins: 'StorageBins',
  StorageBin: 'StorageBin', // { binId }
  StorageBinForm: 'StorageBinForm', // { bin?, propertyId?, address? }
  CrewBinLink: 'CrewBinLink', // { propertyId }

  // Timesheets
  Timesheets: 'Timesheets',
  WeekEntries: 'WeekEntries', // { weekStart, title, userId?, jobId? }
  TimeReview: 'TimeReview',
  TimeEntry: 'TimeEntry', // { entryId }
  NewTimeEntry: 'NewTimeEntry', // { date }
  TimeCorrection: 'TimeCorrection', // { entry }

  // Reports. A reportName is a key of REPORTS.
  Reports: 'Reports',
  Report: 'Report', // { reportName, range? }
  ReportRecords: 'ReportRecords', // { reportName, title, range, filters }

  // Export
  Export: 'Export',

  // Settings
  Settings: 'Settings',
  CompanyProfile: 'CompanyProfile',
  BillingSettings: 'BillingSettings',
  CardAccount: 'CardAccount',
  TermsSettings: 'TermsSettings',
  ReviewLinkSettings: 'ReviewLinkSettings',
  TradeDefaults: 'TradeDefaults',
  BetaSettings: 'BetaSettings',
  PriceBook: 'PriceBook',
  ProductForm: 'ProductForm', // { product? }
  ProjectTypes: 'ProjectTypes',
  ProjectTypeForm: 'ProjectTypeForm', // { projectType? }
  Staff: 'Staff',
  MemberForm: 'MemberForm', // { member? }
  Crews: 'Crews',
  CrewForm: 'CrewForm', // { crew? }
  DriveTimeSettings: 'DriveTimeSettings',
  SchedulingSettings: 'SchedulingSettings',

  // Client screens
  PortalProposal: 'PortalProposal', // { estimateId }
  PortalInvoice: 'PortalInvoice', // { invoiceId }
  PortalDesign: 'PortalDesign', // { designId }
  ReportProblem: 'ReportProblem',
  PortalLink: 'PortalLink', // { token }
});
