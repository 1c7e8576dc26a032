import HapticFeedback from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
};

export const haptics = { trigger: (kind) => HapticFeedback.trigger(FEEDBACK_TYPES[kind]) };
