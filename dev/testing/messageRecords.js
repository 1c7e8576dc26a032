export const THREAD_CLIENT = {
  id: 'client-1',
  name: 'Dana Whitfield',
  email: 'dana@example.com',
  phone: null,
};

export function createMessage(fields) {
  return {
    id: 'message-1',
    clientId: THREAD_CLIENT.id,
    kind: 'chat',
    isFromClient: true,
    sender: null,
    body: 'Is Friday good?',
    attachments: [],
    sentAt: '2026-11-02T15:00:00Z',
    readAt: null,
    ...fields,
  };
}

export function createNotification(fields) {
  return {
    id: 'notification-1',
    kind: 'message',
    recordId: THREAD_CLIENT.id,
    title: 'Message from Dana Whitfield',
    body: 'Is Friday good?',
    createdAt: '2026-11-02T15:00:00Z',
    readAt: null,
    ...fields,
  };
}
