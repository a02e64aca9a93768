export function protectStorage(): Promise<boolean> {
  return navigator.storage.persist();
}
