const KEY = 'club-session';

// Tabs share one cookie, so when another tab signs in or out this one must drop what it shows.
window.addEventListener('storage', ({ key }) => key === KEY && window.location.reload());

export function readSession(): string | null {
  return localStorage.getItem(KEY);
}

export async function writeSession(value: string | null): Promise<void> {
  if (value === null) localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, value);
}
