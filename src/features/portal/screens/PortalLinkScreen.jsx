import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext } from 'react';
import { useGetPortalLinkQuery } from '../../../api/api';
import { LinkTokenProvider } from '../../../app/LinkTokenProvider';
import { useProfile } from '../../../app/useProfile';
import { Button } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { STACK_SCREEN_OPTIONS } from '../../../navigation/stackOptions';
import { SignInLayout } from '../../auth/components/SignInLayout';
import { PortalQueryView } from '../components/PortalQueryView';
import { portalDocumentRoutes } from '../documentRoutes';
import { LinkContext } from '../LinkContext';

const Stack = createNativeStackNavigator();

function getTargetRouteName({ estimateId, designId }) {
  if (estimateId) return ROUTES.PortalProposal;
  return designId ? ROUTES.PortalDesign : ROUTES.PortalInvoice;
}

function ExpiredLinkView() {
  const { isSignedIn, openMain } = useContext(LinkContext);
  return (
    <SignInLayout
      title="This link has expired"
      message="Find your proposals and invoices in your account, or ask your installer for a new link."
    >
      <Button label={isSignedIn ? 'Go to your account' : 'Sign in'} onPress={openMain} />
    </SignInLayout>
  );
}

function LinkNavigator() {
  const { isSignedIn, openMain } = useContext(LinkContext);
  // Every portal mutation refetches this query, which also detects a link that expires while open.
  const query = useGetPortalLinkQuery();

  if (query.error?.status === 401) return <ExpiredLinkView />;
  return (
    <PortalQueryView query={query} onBack={isSignedIn ? openMain : undefined}>
      {(target) => (
        <Stack.Navigator
          initialRouteName={getTargetRouteName(target)}
          screenOptions={STACK_SCREEN_OPTIONS}
        >
          {portalDocumentRoutes.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} initialParams={target} />
          ))}
        </Stack.Navigator>
      )}
    </PortalQueryView>
  );
}

/** Opens the document of a proposal, payment or design link, with or without a session. */
export function PortalLinkScreen({ navigation, route }) {
  const link = { isSignedIn: Boolean(useProfile()), openMain: () => navigation.popTo(ROUTES.Main) };
  return (
    <LinkContext value={link}>
      <LinkTokenProvider token={route.params.token}>
        <LinkNavigator />
      </LinkTokenProvider>
    </LinkContext>
  );
}
