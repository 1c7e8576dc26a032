import { View } from 'react-native';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };

/** Plays `uri` with the browser's controls. `onError` takes no arguments. */
export function BrowserVideoPlayer({ uri, posterUri, autoPlay, loop, label, onError, style }) {
  return (
    <View style={style}>
      <video
        src={uri}
        poster={posterUri}
        autoPlay={autoPlay}
        loop={loop}
        controls
        playsInline
        preload="metadata"
        aria-label={label}
        onError={() => onError?.()}
        style={VIDEO_STYLE}
      />
    </View>
  );
}
