/** An asset's address in the app. Its label holds this, after the server's public address. */
export const assetHref = (id: string): string => `/equipment/${id}`;

const LABEL = /^https?:\/\/\S+\/equipment\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/?$/;

/**
 * Where a scanned code leads, if it is an asset's label. Only the id is used, so labels outlast
 * a move of the server to another address.
 */
export function assetHrefOf(code: string): string | undefined {
  const id = LABEL.exec(code.trim().toLowerCase())?.[1];
  return id && assetHref(id);
}
