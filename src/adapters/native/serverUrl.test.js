import { NativeModules } from 'react-native';
import { resolveServerUrl } from './serverUrl';

describe('resolveServerUrl', () => {
  it('returns the configured address', () => {
    expect(resolveServerUrl('https://app.example')).toBe('https://app.example');
  });

  it.each([
    ['http://10.0.2.2:8081/index.bundle?platform=android', 'http://10.0.2.2:8000'],
    ['http://[::1]:8081/index.bundle', 'http://[::1]:8000'],
    ['file:///Eavelight.app/main.jsbundle', 'http://localhost:8000'],
  ])('derives the default from the bundle URL %s', (scriptURL, expectedUrl) => {
    jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({ scriptURL });

    expect(resolveServerUrl(undefined)).toBe(expectedUrl);
  });
});
