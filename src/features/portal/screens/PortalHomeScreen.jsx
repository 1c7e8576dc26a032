import { useGetPortalHomeQuery } from '../../../api/api';
import { useProfile } from '../../../app/useProfile';
import { MessageUsRow, ReportProblemRow } from '../../messages/components/HelpRows';
import { ContactSection } from '../components/ContactSection';
import { ApprovedDesigns } from '../components/DesignRow';
import { HousePicture } from '../components/HousePicture';
import { NextVisit } from '../components/NextVisit';
import { PendingActions } from '../components/PendingActions';
import { PortalHero } from '../components/PortalHero';
import { PortalPage } from '../components/PortalPage';
import { PortalQueryView } from '../components/PortalQueryView';
import { SharedPhotos } from '../components/SharedPhotos';
import { useDocumentTitle } from '../hooks/useDocumentTitle';

export function PortalHomeScreen() {
  const { user, company } = useProfile();
  const query = useGetPortalHomeQuery();
  useDocumentTitle(company.name);

  return (
    <PortalQueryView query={query} title={company.name}>
      {(home, refresh) => (
        <PortalPage
          onRefresh={refresh}
          hero={
            <PortalHero
              company={home.company}
              picture={<HousePicture photo={home.property?.coverPhoto} />}
              title={`Welcome, ${user.name}`}
              subtitle={home.property?.address}
            />
          }
          aside={
            <ContactSection company={home.company}>
              <MessageUsRow />
              <ReportProblemRow />
            </ContactSection>
          }
        >
          <PendingActions home={home} />
          <NextVisit visit={home.nextVisit} timeZone={home.company.timeZone} />
          <SharedPhotos photos={home.sharedPhotos} />
          <ApprovedDesigns designs={home.approvedDesigns} />
        </PortalPage>
      )}
    </PortalQueryView>
  );
}
