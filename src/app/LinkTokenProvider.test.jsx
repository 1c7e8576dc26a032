import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../dev/testing/renderApp';
import { useGetProfileQuery } from '../api/api';
import { Text } from '../design-system';
import { LinkTokenProvider } from './LinkTokenProvider';
import { useProfile } from './useProfile';

function LinkRequest() {
  const { error } = useGetProfileQuery();
  return <Text>{`Link status: ${error?.status}`}</Text>;
}

function LinkScreen() {
  return (
    <>
      <Text>{useProfile() ? 'Signed in' : 'Signed out'}</Text>
      <LinkTokenProvider token="expired-link">
        <LinkRequest />
      </LinkTokenProvider>
    </>
  );
}

it.each([null, 'client'])('sends the link token when the signed-in role is %s', async (role) => {
  const { server } = await renderScreen(LinkScreen, { role });

  expect(server.getRequests('GET /auth/me')).toMatchObject([{ token: 'expired-link' }]);
});

it('keeps the session when the link has expired', async () => {
  await renderScreen(LinkScreen);

  expect(await screen.findByText('Link status: 401')).toBeOnTheScreen();
  expect(screen.getByText('Signed in')).toBeOnTheScreen();
});
