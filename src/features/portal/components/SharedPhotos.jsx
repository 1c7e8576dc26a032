import { Section } from '../../../design-system';
import { PhotoGrid } from '../../field/components/PhotoGrid';

export function SharedPhotos({ photos }) {
  if (photos.length === 0) return null;
  return (
    <Section title="Photos from our crew">
      <PhotoGrid photos={photos} />
    </Section>
  );
}
