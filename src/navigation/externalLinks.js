import { Linking } from 'react-native';
import { showToast } from '../design-system';
import { formatPhone, normalizePhone } from '../lib/phone';

/** Opens `url` in another app. `failureMessage` is shown when no app handles its scheme. */
export async function openExternalUrl(url, failureMessage) {
  try {
    await Linking.openURL(url);
  } catch {
    showToast({ tone: 'warning', message: failureMessage });
  }
}

export function callContact({ phone }) {
  return openExternalUrl(
    `tel:${normalizePhone(phone)}`,
    `This device can't call ${formatPhone(phone)}.`,
  );
}

export function textContact({ phone }) {
  return openExternalUrl(
    `sms:${normalizePhone(phone)}`,
    `This device can't text ${formatPhone(phone)}.`,
  );
}

export function emailContact({ email }) {
  return openExternalUrl(`mailto:${email}`, `Set up a mail app to write to ${email}.`);
}
