export const PDF_TIMEOUT_MS = 15_000;

export function createPdfError(cause) {
  return new Error("We couldn't get the PDF. Check your connection and try again.", { cause });
}
