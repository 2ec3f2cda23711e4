import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { countRemainingSeconds } from '../../../domain/profiles/adultGate';
import { useStores } from '../../../hooks/useStores';

interface GateDelay {
  remainingSeconds: number;
  startDelay: () => void;
}

const TICK_INTERVAL_MS = 250;

export function useGateDelay(): GateDelay {
  const { wrongChoiceAtMs, recordWrongChoice } = useStore(useStores().adultGateStore);
  const [nowMs, setNowMs] = useState(Date.now);
  const remainingSeconds = countRemainingSeconds(wrongChoiceAtMs, nowMs);
  const isDelayed = remainingSeconds > 0;

  useEffect(() => {
    if (!isDelayed) return;
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDelayed]);

  function startDelay(): void {
    const startMs = Date.now();
    setNowMs(startMs);
    recordWrongChoice(startMs);
  }

  return { remainingSeconds, startDelay };
}
