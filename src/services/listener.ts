/** 'undetermined': on-device German works, but the microphone permission was never requested. */
export type ListenerAvailability = 'available' | 'undetermined' | 'denied' | 'unavailable';

/** 'silence' also stands for a stopped or interrupted attempt, since each offers a retry. */
export type ListenResult =
  | { kind: 'text'; text: string }
  | { kind: 'silence' }
  | { kind: 'denied' }
  | { kind: 'unavailable' };

export interface Listener {
  /** Never prompts. */
  getAvailability(): Promise<ListenerAvailability>;
  /** Requests the microphone permission when it is undetermined. Never rejects. */
  start(): Promise<ListenResult>;
  stop(): void;
}
