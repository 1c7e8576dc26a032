/**
 * A thread as one side sees it. The office and the client share every component, and differ in
 * their endpoints and in the screens that a card opens.
 */
import { api } from '../../api/api';
import { ROUTES } from '../../navigation/routeNames';

export function createOfficeThread(clientId) {
  return {
    clientId,
    isClientSide: false,
    listEndpoint: api.endpoints.listMessages,
    listArgs: { clientId },
    send: (content, idempotencyKey) =>
      api.endpoints.sendMessage.initiate({ body: { clientId, ...content }, idempotencyKey }),
    markRead: () => api.endpoints.markMessagesRead.initiate({ id: clientId }),
    estimateRoute: ROUTES.EstimateDetail,
    invoiceRoute: ROUTES.InvoiceDetail,
  };
}

export function createClientThread(clientId) {
  return {
    clientId,
    isClientSide: true,
    listEndpoint: api.endpoints.listPortalMessages,
    listArgs: {},
    send: (content, idempotencyKey) =>
      api.endpoints.sendPortalMessage.initiate({ body: content, idempotencyKey }),
    markRead: () => api.endpoints.markPortalMessagesRead.initiate(),
    estimateRoute: ROUTES.PortalProposal,
    invoiceRoute: ROUTES.PortalInvoice,
  };
}
