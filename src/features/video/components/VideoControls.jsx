import Check from 'lucide-react-native/icons/check';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { Button, createThemedStyles, Notice, ProgressMeter, Text } from '../../../design-system';
import { useAttachVideo } from '../hooks/useAttachVideo';
import { useShareFile } from '../hooks/useShareFile';

function RecordingControls({ progress, onCancel }) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.status}>
        <Text color="textSecondary" align="center" tabular>
          {`Keep this screen open · ${Math.round(progress * 100)}%`}
        </Text>
        <ProgressMeter label="Exporting video" value={progress} />
      </View>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </>
  );
}

function FinishedControls({ design, video }) {
  const shareFile = useShareFile();
  const { attachVideo, isUploading, isAttached } = useAttachVideo(design, video);
  return (
    <>
      <Button
        label={isAttached ? 'Attached to design' : 'Attach to design'}
        variant="secondary"
        icon={isAttached ? Check : Paperclip}
        loading={isUploading}
        disabled={isAttached}
        onPress={attachVideo}
      />
      <Button label="Share video" icon={Share} onPress={() => shareFile(() => video)} />
    </>
  );
}

/** The footer's content for each status of `videoExport`, the result of `useVideoExport`. */
export function VideoControls({ design, videoExport, imageStatus }) {
  const styles = useStyles();
  const { status, progress, video, startExport, cancelExport } = videoExport;

  if (status === 'recording') {
    return <RecordingControls progress={progress} onCancel={cancelExport} />;
  }
  if (status === 'done') return <FinishedControls design={design} video={video} />;
  return (
    <>
      {status === 'failed' ? (
        <Notice
          tone="danger"
          message="The video couldn't be made. Check that your phone has free space, then try again."
        />
      ) : (
        <View style={styles.status}>
          <Text color="textSecondary" align="center">
            {design.video
              ? 'Your client sees this video with the design. Export it again to share it.'
              : 'A 10-second video of the lights coming on, with your company name.'}
          </Text>
        </View>
      )}
      <Button
        label="Export video"
        icon={Clapperboard}
        loading={!imageStatus.isLoaded && !imageStatus.hasFailed}
        disabled={imageStatus.hasFailed}
        onPress={startExport}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  // As tall as a button, so that the picture keeps its size from one status to the next.
  status: { minHeight: sizes.field, justifyContent: 'center', gap: spacing.sm },
}));
