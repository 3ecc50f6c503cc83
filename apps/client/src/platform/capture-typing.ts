/** On a phone or tablet the field keeps its focus by itself. */
export function captureTyping(_focusField: () => void): () => void {
  return () => undefined;
}
