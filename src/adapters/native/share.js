import Share from 'react-native-share';

const IOS_COPY_ACTIVITY = 'com.apple.UIKit.activity.CopyToPasteboard';

async function openShareSheet({ title, ...content }) {
  const result = await Share.open({ title, subject: title, ...content, failOnCancel: false });
  if (!result.success) {
    return 'cancelled';
  }
  // On iOS, `message` holds the activity type that the user chose.
  return result.message === IOS_COPY_ACTIVITY ? 'copied' : 'shared';
}

function shareLink({ title, message, url }) {
  return openShareSheet({ title, message, url });
}

/** `file` is `{ uri, formDataPart }`. On Android it must be in the app's cache directory. */
function shareFile({ title, file }) {
  return openShareSheet({ title, url: file.uri, type: file.formDataPart.type });
}

export const share = { shareLink, shareFile };
