import { NativeModules } from 'react-native';

const DEFAULT_API_PORT = 8000;

/**
 * Returns `configuredUrl`, or else the API on the host that served the bundle. Only a debug build
 * can lack `configuredUrl`: babel.config.js fails a release build without it.
 */
export function resolveServerUrl(configuredUrl) {
  if (configuredUrl) {
    return configuredUrl;
  }
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  const metroHost = /^https?:\/\/(\[[^\]]+\]|[^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
  return `http://${metroHost}:${DEFAULT_API_PORT}`;
}
