import BootSplash from 'react-native-bootsplash';
import { createServerAdapter } from '../createServerAdapter';
import { browser } from './browser';
import { documents } from './documents';
import { files } from './files';
import { haptics } from './haptics';
import { location } from './location';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeMap } from './NativeMap';
import { NativeRecorder } from './NativeRecorder';
import { NativeVideoPlayer } from './NativeVideoPlayer';
import { photos } from './photos';
import { pdf } from './pdf';
import { createPushService } from './pushService';
import { secureStorage } from './secureStorage';
import { resolveServerUrl } from './serverUrl';
import { share } from './share';

export const nativeAdapters = {
  // babel.config.js replaces this variable with its value at build time.
  server: createServerAdapter(resolveServerUrl(process.env.EAVELIGHT_API_URL)),
  secureStorage,
  documents,
  files,
  photos,
  location,
  browser,
  pdf,
  share,
  haptics,
  push: createPushService(),
  splash: { hide: () => BootSplash.hide({ fade: true }) },
  Map: NativeMap,
  DatePicker: NativeDatePicker,
  Recorder: NativeRecorder,
  VideoPlayer: NativeVideoPlayer,
};
