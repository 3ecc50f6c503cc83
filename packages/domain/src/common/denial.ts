/** A rule's "no": a stable code, and a sentence for the member. */
export interface Denial {
  code: string;
  message: string;
}
