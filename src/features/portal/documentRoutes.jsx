import { lazy, Suspense } from 'react';
import { createLazyScreen } from '../../navigation/createLazyScreen';
import { ROUTES } from '../../navigation/routeNames';
import { PortalSkeleton } from './components/PortalSkeleton';

const ProposalScreen = lazy(async () => ({
  default: (await import('./screens/PortalProposalScreen')).PortalProposalScreen,
}));
const InvoiceScreen = lazy(async () => ({
  default: (await import('./screens/PortalInvoiceScreen')).PortalInvoiceScreen,
}));
const DesignScreen = lazy(async () => ({
  default: (await import('./screens/PortalDesignScreen')).PortalDesignScreen,
}));
const PdfScreen = createLazyScreen(
  async () => (await import('../pdf/screens/PdfScreen')).PdfScreen,
);

function withSkeleton(LazyScreen, skeletonProps) {
  return function DocumentScreen(props) {
    return (
      <Suspense fallback={<PortalSkeleton {...skeletonProps} />}>
        <LazyScreen {...props} />
      </Suspense>
    );
  };
}

/**
 * These screens also open from a link, so they must work without a profile. Each loads on demand,
 * and scripts/check-bundles.mjs lists those that a link starts at.
 */
export const portalDocumentRoutes = [
  { name: ROUTES.PortalProposal, component: withSkeleton(ProposalScreen) },
  { name: ROUTES.PortalInvoice, component: withSkeleton(InvoiceScreen, { hasPicture: false }) },
  { name: ROUTES.PortalDesign, component: withSkeleton(DesignScreen) },
  { name: ROUTES.Pdf, component: PdfScreen },
];
