import { useState } from 'react';
import { useStore } from 'zustand';

import { createHandwritingStore, type Handwriting } from '../stores/handwritingStore';
import { useServices } from './useServices';

/** The ink of one answer and its reading. A new `boxCount` (null: free line) starts without ink. */
export function useHandwriting(boxCount: number | null): Handwriting {
  const { digitRecognizer } = useServices();
  const [store, setStore] = useState(() => createHandwritingStore(digitRecognizer, boxCount));
  const handwriting = useStore(store);
  if (handwriting.boxCount !== boxCount) {
    setStore(createHandwritingStore(digitRecognizer, boxCount));
  }
  return handwriting;
}
