import { api } from '../../api/api';
import { ROUTES } from '../../navigation/routeNames';
import { toRequestBody } from '../documents/documentForm';

/** What the shared list, editor and actions in `features/documents` need to know of estimates. */
export const ESTIMATE_KIND = {
  noun: 'Estimate',
  clientNoun: 'Proposal',
  sendLabel: 'Send proposal',
  hasOptionalItems: true,
  canMeasure: true,
  endpoints: {
    list: api.endpoints.listEstimates,
    get: api.endpoints.getEstimate,
    create: api.endpoints.createEstimate,
    update: api.endpoints.updateEstimate,
    send: api.endpoints.sendProposal,
    revokeLinks: api.endpoints.revokeProposalLinks,
  },
  editorRoute: ROUTES.EstimateEditor,
  getDetailRoute: (estimateId) => [ROUTES.EstimateDetail, { estimateId }],
  getDefaultDepositPct: (company) => company.defaultDepositPct,
  toRequestBody: (values) => ({
    ...toRequestBody(values),
    designIds: values.designIds,
    season: values.season,
    ownership: values.ownership,
  }),
  toLink: ({ proposalUrl, emailedTo }) => ({ url: proposalUrl, emailedTo }),
};
