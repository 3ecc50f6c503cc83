import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  details?: string[];
  confirm: string;
  dismiss?: string;
  danger?: boolean;
  /** The label of a line that must be filled in. */
  input?: string;
}

export interface Toast {
  title?: string;
  text: string;
  action?: { label: string; onPress(): void };
}

interface Overlays {
  question: (Question & { answer(text: string | undefined): void }) | undefined;
  toast: Toast | undefined;
  /** Open sheets. iOS shows nothing above a modal that is not inside it, so the last one hosts dialog and toast. */
  hosts: string[];
}

export const useOverlays = create<Overlays>(() => ({ question: undefined, toast: undefined, hosts: [] }));

/** Resolves to what was typed, or to undefined if the question was dismissed. */
export function ask(question: Question): Promise<string | undefined> {
  useOverlays.getState().question?.answer(undefined);
  return new Promise((resolve) => {
    const answer = (text: string | undefined): void => {
      useOverlays.setState({ question: undefined });
      resolve(text);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}

export async function askFirst(question: Question): Promise<boolean> {
  return (await ask(question)) !== undefined;
}

export function toast(content: string | Toast): void {
  useOverlays.setState({ toast: typeof content === 'string' ? { text: content } : content });
}
