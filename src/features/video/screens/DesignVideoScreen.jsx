import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { useMediaUrl } from '../../../api/useMediaUrl';
import { showToast, StickyFooter } from '../../../design-system';
import { fitSize } from '../../designs/stageLayout';
import { ExportLayout, ExportStage, ImageErrorNotice } from '../components/ExportLayout';
import { VideoControls } from '../components/VideoControls';
import { VideoScene } from '../components/VideoScene';
import { useImageStatus } from '../hooks/useImageStatus';
import { useVideoExport } from '../hooks/useVideoExport';
import { calculateVideoSize } from '../timeline';

/** Plays the video that was just exported, or else the design's attached one. */
function Playback({ design, videoExport: { status, video, poster } }) {
  const { VideoPlayer } = useAdapters();
  const getMediaUrl = useMediaUrl();
  const uri = video?.uri ?? getMediaUrl(design.video?.url);
  if (!uri || status === 'recording') return null;

  return (
    <VideoPlayer
      uri={uri}
      posterUri={poster?.uri ?? getMediaUrl(design.mockup.url)}
      label="Design video"
      autoPlay={Boolean(video)}
      loop
      onError={() => showToast({ tone: 'danger', message: "The video couldn't be played." })}
      style={StyleSheet.absoluteFill}
    />
  );
}

function VideoExporter({ design }) {
  const { Recorder } = useAdapters();
  const recorderRef = useRef(null);
  const imageStatus = useImageStatus([design.photo, design.mockup, ...design.frames]);
  const videoExport = useVideoExport(recorderRef, design.photo);

  return (
    <>
      <ExportStage>
        {(area) => (
          <View>
            <Recorder ref={recorderRef} {...fitSize(calculateVideoSize(design.photo), area)}>
              <VideoScene
                key={imageStatus.attemptIndex}
                design={design}
                timeMs={videoExport.timeMs}
                imageStatus={imageStatus}
              />
            </Recorder>
            <Playback design={design} videoExport={videoExport} />
          </View>
        )}
      </ExportStage>
      <StickyFooter>
        <ImageErrorNotice imageStatus={imageStatus} />
        <VideoControls design={design} videoExport={videoExport} imageStatus={imageStatus} />
      </StickyFooter>
    </>
  );
}

export function DesignVideoScreen() {
  return (
    <ExportLayout title="Export video">
      {(design) => <VideoExporter key={design.renderId} design={design} />}
    </ExportLayout>
  );
}
