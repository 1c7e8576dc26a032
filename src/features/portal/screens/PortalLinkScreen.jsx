import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext } from 'react';
import { useGetPortalLinkQuery } from '../../../api/api';
import { LinkTokenProvider } from '../../../app/LinkTokenProvider';
import { useProfile } from '../../../app/useProfile';
import { Button, Text } from '../../../design-system';
import { ROUTES } from '../../../navigation/routeNames';
import { STACK_SCREEN_OPTIONS } from '../../../navigation/stackOptions';
import { HousePicture } from '../components/HousePicture';
import { PortalHero } from '../components/PortalHero';
import { PortalPage } from '../components/PortalPage';
import { PortalQueryView } from '../components/PortalQueryView';
import { portalDocumentRoutes } from '../documentRoutes';
import { LinkContext } from '../LinkContext';
import { ASIDE_WIDTH } from '../pageColumn';

const Stack = createNativeStackNavigator();

function getTargetRouteName({ estimateId, designId }) {
  if (estimateId) return ROUTES.PortalProposal;
  return designId ? ROUTES.PortalDesign : ROUTES.PortalInvoice;
}

function ExpiredLinkView() {
  const { isSignedIn, openMain } = useContext(LinkContext);
  return (
    <PortalPage hero={<PortalHero picture={<HousePicture />} title="This link has expired" />}>
      <Text variant="bodyLarge" color="textSecondary">
        Find your proposals and invoices in your account, or ask your installer for a new link.
      </Text>
      <Button
        label={isSignedIn ? 'Go to your account' : 'Sign in'}
        onPress={openMain}
        style={{ maxWidth: ASIDE_WIDTH }}
      />
    </PortalPage>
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
