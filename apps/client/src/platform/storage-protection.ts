/** Whether the system has promised not to clear the app's data to free space. */
export function protectStorage(): Promise<boolean> {
  return Promise.resolve(true);
}
