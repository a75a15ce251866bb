/** `exhausted`: the phone takes no more tries, or the person asked for the passcode. */
export type BiometricOutcome = 'passed' | 'failed' | 'exhausted' | 'cancelled';

/** The phone's own screen lock. */
export interface Lock {
  /** The quickest check that the phone is set up for. */
  method(): Promise<'biometrics' | 'passcode' | 'none'>;
  askBiometrics(reason: string): Promise<BiometricOutcome>;
  askPasscode(reason: string): Promise<boolean>;
  /** Keeps the screen out of the system's pictures of it, until the result is called. */
  shield(): () => void;
}
