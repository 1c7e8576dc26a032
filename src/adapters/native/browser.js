import { Linking } from 'react-native';

export const browser = { openPage: (url) => Linking.openURL(url) };
