const MESSAGES = {
  denied: 'Allow location access to use your location.',
  blocked: 'Location access is off for Eavelight. Turn it on in Settings.',
  unavailable: "We couldn't find your location. Check that location is on, then try again.",
};

/** `code` is 'denied' (can be requested again), 'blocked' (only in Settings) or 'unavailable'. */
export class LocationError extends Error {
  constructor(code, options) {
    super(MESSAGES[code], options);
    this.name = 'LocationError';
    this.code = code;
  }
}
