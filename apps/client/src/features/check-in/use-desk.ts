import type { ScanInput } from '@club/domain/check-in/schemas';
import { useRef, useState } from 'react';
import { dataOf, http } from '@/core/api/client';
import { refetchPaths } from '@/core/api/query-client';
import { signalResult } from '@/platform/desk-signal';
import type { DeskResult } from './scan-result';

// A camera reports a code many times a second, for as long as it is held up.
const SAME_CODE_MS = 4000;

interface Desk {
  result: DeskResult | undefined;
  check(body: ScanInput): void;
  checkFromCamera(code: string): void;
}

export function useDesk(): Desk {
  const [result, setResult] = useState<DeskResult>();
  const latest = useRef(0);
  const seen = useRef({ code: '', at: 0 });

  async function check(body: ScanInput): Promise<void> {
    const turn = ++latest.current;
    const answer = await http.POST('/api/check-ins', { body }).then(dataOf, (error: Error) => error);
    // Answers can overtake each other, and the banner is for whoever scanned last.
    if (turn !== latest.current) return;
    setResult(answer);
    if (answer instanceof Error) return;
    signalResult(answer.result === 'allowed');
    refetchPaths(['/api/check-ins']);
  }

  function checkFromCamera(code: string): void {
    const repeated = seen.current.code === code && Date.now() - seen.current.at < SAME_CODE_MS;
    seen.current = { code, at: Date.now() };
    if (!repeated) void check({ code });
  }

  return { result, check, checkFromCamera };
}
