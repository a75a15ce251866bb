import type { AppleProof } from '@/domain/signIn/apple';

export interface AppleSignIn {
  /** False in a build that was given no Apple settings. */
  available: boolean;
  /** Resolves to null if the person backs out, and rejects with a Refusal. */
  authorize(): Promise<AppleProof | null>;
}
