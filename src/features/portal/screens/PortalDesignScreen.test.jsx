import { screen, userEvent } from '@testing-library/react-native';
import { HttpError } from '../../../../dev/inMemoryAccounts';
import { PORTAL_DESIGN } from '../../../../dev/testing/portalRecords';
import { flushUpdates, renderScreen } from '../../../../dev/testing/renderApp';
import { PortalDesignScreen } from './PortalDesignScreen';

function openDesign(fields, handleApproval) {
  return renderScreen(PortalDesignScreen, {
    role: 'client',
    params: { designId: PORTAL_DESIGN.id },
    routes: {
      'GET /portal/designs/:id': { ...PORTAL_DESIGN, ...fields },
      'POST /portal/designs/:id/approve': handleApproval,
    },
  });
}

async function approveDesign(handleApproval) {
  await openDesign({}, handleApproval);
  await userEvent.press(screen.getByRole('button', { name: 'Approve design' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Approve' }));
  await flushUpdates();
}

it('opens on the lit house, without the divider', async () => {
  await openDesign();

  expect(screen.getByRole('img', { name: /Your house with its lights on/ })).toBeOnTheScreen();
  expect(screen.queryByRole('slider')).toBeNull();
});

it('approves the render that is on screen', async () => {
  const handleApproval = jest.fn(() => PORTAL_DESIGN);

  await approveDesign(handleApproval);

  expect(handleApproval.mock.calls[0][0].body).toEqual({ renderId: 'render-1' });
});

it("shows the server's refusal", async () => {
  await approveDesign(jest.fn().mockRejectedValue(new HttpError(409, 'This design has changed')));

  expect(screen.getByText('This design has changed')).toBeOnTheScreen();
});

it("shows the approval's date in the company's time zone, in place of the button", async () => {
  await openDesign({ approvedAt: '2026-10-20T03:00:00Z' });

  expect(screen.getByText('You approved it on Oct 19, 2026.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve design' })).toBeNull();
});
