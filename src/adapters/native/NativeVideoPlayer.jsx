import Video from 'react-native-video';

/** Plays `uri` with the system's controls. `onError` takes no arguments. */
export function NativeVideoPlayer({ uri, posterUri, autoPlay, loop, label, onError, style }) {
  return (
    <Video
      source={{ uri }}
      poster={posterUri ? { source: { uri: posterUri }, resizeMode: 'contain' } : undefined}
      paused={!autoPlay}
      repeat={loop}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      accessibilityLabel={label}
      onError={() => onError?.()}
      style={style}
    />
  );
}
