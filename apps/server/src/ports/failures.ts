/** A provider's own words may hold an address or a key, so only its code is logged or shown. */
export function codeOf(error: unknown): string {
  const { responseCode, code, status, statusCode, cause } = Object(error) as Record<
    string,
    string | number | undefined
  >;
  const { code: causeCode } = Object(cause) as { code?: string };
  return String(responseCode ?? code ?? status ?? statusCode ?? causeCode ?? 'error').slice(0, 40);
}
