import { describePhoneEntry } from '../../../dev/testing/phoneEntry';

// Jest's preset runs as iOS.
describe('index.js on iOS', describePhoneEntry);
