/** Returns the `Screen` that `interact` reaches from the filled `route`. */
export function createVariant(route, variant, interact, options) {
  return { route, variant, interact, states: ['filled'], ...options };
}
