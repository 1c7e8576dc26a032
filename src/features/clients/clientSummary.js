import { formatPhone } from '../../lib/phone';

export function findPropertyWithPhoto(client) {
  return client.properties.find((property) => property.coverPhoto);
}

/** "12 Elm St", "12 Elm St +2 more", or null for a client without properties. */
export function describeAddresses({ properties }) {
  if (properties.length === 0) return null;
  const [{ address }, ...otherProperties] = properties;
  return otherProperties.length > 0 ? `${address} +${otherProperties.length} more` : address;
}

/** Returns the phone number, or else the email address, or else null. */
export function describeContact({ phone, email }) {
  return phone ? formatPhone(phone) : email;
}
