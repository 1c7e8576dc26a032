// Signs in once for all captures, because sign-in is rate-limited per address.
import { ApiClient } from '../support/ApiClient';
import { test } from '../support/fixtures';
import { findDemoRecords } from './findDemoRecords';
import { writeSessionFile } from './sessionFile';

test('signs in as each role', async ({ request, signIn, signInAs }) => {
  const [admin, crew, client] = await Promise.all(
    ['admin', 'crew', 'client'].map((role) => signIn(`${role}@demo.example`)),
  );
  const records = await findDemoRecords({ admin, crew, client });
  const customer = await signIn((await admin.get(`/clients/${records.invoice.clientId}`)).email);
  // The crew member and the client below join another company, so that this one stays empty.
  const { adminEmail } = await new ApiClient(request).post('/dev/companies', {
    name: 'New Demo Lighting',
    timeZone: 'America/Chicago',
  });
  writeSessionFile({
    demoTokens: {
      admin: admin.token,
      office: (await signIn('office@demo.example')).token,
      crew: crew.token,
      client: client.token,
      customer: customer.token,
    },
    emptyTokens: {
      admin: (await signIn(adminEmail)).token,
      crew: (await signInAs('crew')).token,
      client: (await signInAs('client')).token,
    },
    records,
  });
});
