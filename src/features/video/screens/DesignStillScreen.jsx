import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { Button, createThemedStyles, StickyFooter } from '../../../design-system';
import { PictureTag } from '../../designs/components/PictureTag';
import { fitSize } from '../../designs/stageLayout';
import { CompanyPlate } from '../components/CompanyPlate';
import { ExportLayout, ExportStage, ImageErrorNotice } from '../components/ExportLayout';
import { SceneImage } from '../components/SceneImage';
import { useImageStatus } from '../hooks/useImageStatus';
import { useShareFile } from '../hooks/useShareFile';

function LabelledImage({ label, media, imageStatus }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.half}>
      <SceneImage media={media} imageStatus={imageStatus} />
      <PictureTag label={label} style={styles.tag} />
    </View>
  );
}

/** Stacks landscape photos and sets portrait ones side by side, which is nearest to a square. */
function arrangeStill({ width, height }) {
  return width >= height
    ? { flexDirection: 'column', width, height: height * 2 }
    : { flexDirection: 'row', width: width * 2, height };
}

function StillExporter({ design: { photo, mockup } }) {
  const styles = useStyles();
  const { Recorder } = useAdapters();
  const recorderRef = useRef(null);
  const imageStatus = useImageStatus([photo, mockup]);
  const shareFile = useShareFile();
  const { flexDirection, ...size } = arrangeStill(photo);

  function captureStill() {
    return recorderRef.current.captureStill({ fileName: 'before-and-after.jpg' });
  }

  return (
    <>
      <ExportStage>
        {(area) => (
          <Recorder ref={recorderRef} {...fitSize(size, area)}>
            <View key={imageStatus.attemptIndex} style={[styles.pair, { flexDirection }]}>
              <LabelledImage label="Before" media={photo} imageStatus={imageStatus} />
              <LabelledImage label="After" media={mockup} imageStatus={imageStatus} />
              <CompanyPlate />
            </View>
          </Recorder>
        )}
      </ExportStage>
      <StickyFooter>
        <ImageErrorNotice imageStatus={imageStatus} />
        <Button
          label="Share picture"
          icon={Share}
          loading={!imageStatus.isLoaded && !imageStatus.hasFailed}
          disabled={imageStatus.hasFailed}
          onPress={() => shareFile(captureStill)}
        />
      </StickyFooter>
    </>
  );
}

export function DesignStillScreen() {
  return (
    <ExportLayout title="Before and after">
      {(design) => <StillExporter key={design.renderId} design={design} />}
    </ExportLayout>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  pair: { flex: 1, gap: 2, backgroundColor: colors.nightStart },
  half: { flex: 1, overflow: 'hidden' },
  tag: { left: spacing.sm },
}));
