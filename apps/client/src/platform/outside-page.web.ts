export const returnsByLink: boolean = true;

// In this tab: a new one, opened after a request, would be stopped as a pop-up.
export function openPage(url: string): void {
  window.location.assign(url);
}
