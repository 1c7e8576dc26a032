import Pencil from 'lucide-react-native/icons/pencil';
import { useTimeZone } from '../../../app/useProfile';
import { MenuRow, Photo, ScrollContent, Section, useSheetState } from '../../../design-system';
import { formatDate } from '../../../lib/dates';
import { usePictureUri } from '../../../offline/pictures';
import { SyncBadge } from '../../../offline/SyncBadge';
import { getSyncStatus } from '../../../offline/syncStatus';
import { PhotoGrid } from '../../field/components/PhotoGrid';
import { CutList } from './CutList';
import { SiteDetailsCard } from './SiteDetailsCard';
import { SiteDetailsSheet } from './SiteDetailsSheet';

function StoredPhoto({ photo, isThumbnail = false, ...props }) {
  return <Photo uri={usePictureUri(photo, isThumbnail ? 'thumbnailUrl' : 'url')} {...props} />;
}

export function InstallationContent({ installation, onSaveDetails, onMeasure, onRefresh }) {
  const { details, mockup, cutList, photos, photosTakenAt, edits = [] } = installation;
  const timeZone = useTimeZone();
  const sheet = useSheetState();

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        {mockup && (
          <StoredPhoto
            photo={mockup}
            label="Lighting mockup"
            aspectRatio={mockup.width / mockup.height}
          />
        )}
        <Section title="Site details">
          <SiteDetailsCard details={details}>
            <MenuRow
              icon={Pencil}
              title="Edit site details"
              subtitle={
                details.updatedBy
                  ? `Updated by ${details.updatedBy.name}, ${formatDate(details.updatedAt, timeZone)}`
                  : 'Gate code, outlets, timer, ladder and bin'
              }
              trailing={<SyncBadge status={getSyncStatus(edits)} />}
              onPress={() => sheet.open(null)}
            />
          </SiteDetailsCard>
        </Section>
        <Section title="Cut list">
          <CutList cutList={cutList} onMeasure={onMeasure} />
        </Section>
        {photos.length > 0 && (
          <Section title={`Last install, ${formatDate(photosTakenAt, timeZone, 'MMM yyyy')}`}>
            <PhotoGrid photos={photos} PhotoComponent={StoredPhoto} />
          </Section>
        )}
      </ScrollContent>
      <SiteDetailsSheet
        key={sheet.key}
        details={details}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onSave={onSaveDetails}
      />
    </>
  );
}
