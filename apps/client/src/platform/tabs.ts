/** A phone runs one copy of the app, so there is nobody to wait for or to hear from. */
export function inOneTab(_name: string, work: () => Promise<void>): Promise<void> {
  return work();
}

export function onOtherTabWrite(_listener: (key: string) => void): () => void {
  return () => undefined;
}
