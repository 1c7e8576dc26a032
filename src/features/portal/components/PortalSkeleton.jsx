import { View } from 'react-native';
import { ListSkeleton } from '../../../design-system';
import { PortalHero } from './PortalHero';
import { PortalPage } from './PortalPage';

/** A portal page that is loading. `hasPicture` reserves the picture's space in its hero. */
export function PortalSkeleton({ title, hasPicture = true, onBack }) {
  return (
    <PortalPage
      scrollEnabled={false}
      hero={<PortalHero picture={hasPicture && <View />} title={title} onBack={onBack} />}
    >
      <ListSkeleton rowCount={3} />
    </PortalPage>
  );
}
