const NORTH_AMERICAN_PATTERN = /^(?:\+1|1)?(\d{3})(\d{3})(\d{4})$/;

/** Removes spaces and punctuation, as `tel:` and `sms:` links require. */
export function normalizePhone(phone) {
  return phone.replace(/[\s().-]/g, '');
}

export function isValidPhone(phone) {
  return /^\+?\d{7,15}$/.test(normalizePhone(phone));
}

/** "+15550100199" -> "(555) 010-0199". Numbers outside North America are returned unchanged. */
export function formatPhone(phone) {
  const match = NORTH_AMERICAN_PATTERN.exec(normalizePhone(phone));
  return match ? `(${match[1]}) ${match[2]}-${match[3]}` : phone;
}
