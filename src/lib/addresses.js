/** "124 Holly Ln, Naperville, IL 60540" -> "124 Holly Ln" */
export function formatStreet(address) {
  return address.split(',')[0];
}
