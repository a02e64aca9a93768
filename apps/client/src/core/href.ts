/** `path`, with those of the parameters that have a value. */
export function hrefOf(path: string, params: Record<string, string | null | undefined>): string {
  const pairs = Object.entries(params).flatMap(([name, value]) =>
    value ? `${name}=${encodeURIComponent(value)}` : [],
  );
  return `${path}?${pairs.join('&')}`;
}
