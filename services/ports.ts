export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface KeyValueStore extends SecretStore {
  keys(): Promise<readonly string[]>;
  /** Resolves once this copy of the app is the store's only writer. */
  claim(onHeldElsewhere: () => void): Promise<void>;
}

export interface Clock {
  /** The calendar time, which a user can change. */
  now(): Date;
  /** Milliseconds that only ever move forward. */
  monotonic(): number;
  sleep(ms: number): Promise<void>;
}

export interface Sound {
  /** Called during a touch, since browsers allow sound only after one. */
  prepare(): void;
  beep(): void;
}

export interface Haptics {
  ball(): void;
  undo(): void;
  tab(): void;
}

export interface KeepAwake {
  set(awake: boolean): void;
}

export interface Network {
  onChange(listener: (connected: boolean) => void): void;
}

export interface AppActivity {
  /** Gives a way to stop listening. */
  onChange(listener: (inForeground: boolean) => void): () => void;
}

export interface OutgoingFeedback {
  id: string;
  text: string;
  createdAt: string;
}

/** The endpoint said no, and would say so again. */
export class FeedbackRefused extends Error {
  constructor(readonly status: number) {
    super(`The endpoint refused the message with status ${status}`);
  }
}

export interface FeedbackSender {
  /** Throws `FeedbackRefused`, or any other error when a later try may work. */
  send(message: OutgoingFeedback): Promise<'sent'>;
}

/** All that the app needs from outside itself. */
export interface Device {
  store: KeyValueStore;
  secrets: SecretStore;
  clock: Clock;
  sound: Sound;
  haptics: Haptics;
  keepAwake: KeepAwake;
  network: Network;
  activity: AppActivity;
  languageCode: string | null;
  randomBytes(count: number): Uint8Array;
  /** Records a failure with its cause, on the device only. */
  log(what: string, cause: unknown): void;
  /** Absent in a build with no endpoint address. */
  feedbackSender?: FeedbackSender;
}
