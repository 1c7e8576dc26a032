import { useGetJobQuery } from '../../../api/api';
import { QueryView } from '../../../api/QueryView';
import { useRefreshWithTags } from '../../../api/useRefreshWithTags';
import { useProfile } from '../../../app/useProfile';
import {
  HeroSkeleton,
  Screen,
  ScreenHeader,
  ScrollContent,
  StickyFooter,
} from '../../../design-system';
import { JobHeaderActions } from '../components/JobHeaderActions';
import { JobOfficeFooter } from '../components/JobOfficeFooter';
import { JobSiteActions } from '../components/JobSiteActions';
import { JOB_SECTIONS } from '../sections/jobSections';

function JobContent({ job, isOffice, onRefresh }) {
  const sections = JOB_SECTIONS.filter((section) => isOffice || !section.isOfficeOnly);
  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        {sections.map(({ key, Component }) => (
          <Component key={key} job={job} isOffice={isOffice} />
        ))}
      </ScrollContent>
      {isOffice ? (
        <JobOfficeFooter job={job} />
      ) : (
        <StickyFooter>
          <JobSiteActions job={job} />
        </StickyFooter>
      )}
    </>
  );
}

export function JobDetailScreen({ navigation, route }) {
  const { user } = useProfile();
  const query = useGetJobQuery({ id: route.params.jobId });
  const refreshQueries = useRefreshWithTags(query, ['estimates', 'invoices', 'payments']);
  const isOffice = user.role !== 'crew';
  const loadedJob = query.currentData;

  return (
    <Screen>
      <ScreenHeader
        title="Job"
        onBack={navigation.goBack}
        actions={isOffice && loadedJob && <JobHeaderActions job={loadedJob} />}
      />
      <QueryView query={query} skeleton={<HeroSkeleton />}>
        {(job) => <JobContent job={job} isOffice={isOffice} onRefresh={refreshQueries} />}
      </QueryView>
    </Screen>
  );
}
