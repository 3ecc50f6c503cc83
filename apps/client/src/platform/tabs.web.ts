/** Browsers offer locks only on HTTPS and localhost, which is also where the app works offline. */
export async function inOneTab(name: string, work: () => Promise<void>): Promise<void> {
  await (navigator.locks ? navigator.locks.request(name, work) : work());
}

export function onOtherTabWrite(listener: (key: string) => void): () => void {
  const onStorage = ({ key }: StorageEvent): void => listener(key ?? '');
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
