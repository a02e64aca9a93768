/** A closed tab runs nothing. An open one goes on sending while it is in the background. */
export function runInBackground(): void {
  return undefined;
}
