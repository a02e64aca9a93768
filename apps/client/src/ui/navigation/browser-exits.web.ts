export function guardTabClose(): () => void {
  const warn = (event: Event): void => event.preventDefault();
  addEventListener('beforeunload', warn);
  return () => removeEventListener('beforeunload', warn);
}

export function guardBrowserBack(mayLeave: () => Promise<boolean>): () => void {
  if (!('navigation' in window)) return () => undefined;
  const release = (): void => navigation.removeEventListener('navigate', ask);
  function ask(event: NavigateEvent): void {
    if (event.navigationType !== 'traverse' || !event.cancelable || event.defaultPrevented) return;
    event.preventDefault();
    const { key } = event.destination;
    void mayLeave().then((leave) => {
      if (!leave) return;
      release();
      navigation.traverseTo(key);
    });
  }
  navigation.addEventListener('navigate', ask);
  return release;
}
