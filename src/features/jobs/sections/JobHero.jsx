import Navigation from 'lucide-react-native/icons/navigation';
import { QuickAction } from '../../../design-system';
import { ContactActionRow } from '../../clients/components/ContactActionRow';
import { CoverPhoto } from '../../properties/components/CoverPhoto';
import { openDirections } from '../../properties/directions';
import { JobBadges } from '../components/JobBadges';

export function JobHero({ job, isOffice }) {
  const { client, property } = job;
  return (
    <>
      <CoverPhoto property={property} />
      <JobBadges job={job} />
      {isOffice && (
        <ContactActionRow client={client}>
          <QuickAction
            icon={Navigation}
            label="Navigate"
            tone="primary"
            disabled={!property}
            onPress={() => openDirections(property)}
          />
        </ContactActionRow>
      )}
    </>
  );
}
