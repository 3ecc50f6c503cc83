/** Sends whatever is typed, or scanned, to one field wherever the focus was, without trapping the Tab key there. */
export function captureTyping(focusField: () => void): () => void {
  const onKey = ({ key, ctrlKey, metaKey }: KeyboardEvent): void => {
    if (/^\S$/.test(key) && !ctrlKey && !metaKey) focusField();
  };
  document.addEventListener('keydown', onKey, true);
  return () => document.removeEventListener('keydown', onKey, true);
}
