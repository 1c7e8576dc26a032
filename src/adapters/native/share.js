import Share from 'react-native-share';

const IOS_COPY_ACTIVITY = 'com.apple.UIKit.activity.CopyToPasteboard';

async function shareLink({ title, message, url }) {
  const result = await Share.open({ title, subject: title, message, url, failOnCancel: false });
  if (!result.success) {
    return 'cancelled';
  }
  // On iOS, `message` holds the activity type that the user chose.
  return result.message === IOS_COPY_ACTIVITY ? 'copied' : 'shared';
}

export const share = { shareLink };
