import { z } from 'zod';

export const APPLE_PROVIDER = 'apple.com';
export const APPLE_ORIGIN = 'https://appleid.apple.com';

/** Apple answers only to an HTTPS address, so a function sends its answer on to this link. */
export const APPLE_RETURN_LINK = 'twopurse://apple-sign-in';

/** What Apple hands over once a person has agreed. */
export interface AppleProof {
  idToken: string;
  /** Apple was given its hash. Without it, Firebase refuses a token that another app caught. */
  rawNonce: string;
  /** The server swaps it for the grant that it revokes when the account is deleted. */
  code: string;
  /** Apple tells it only the first time. */
  firstName: string;
}

export const appleCodeSchema = z.string().min(1).max(1000);

/** An address that Apple made up to hide a person's own, and that they are unlikely to know. */
export const isRelayAddress = (email: string): boolean =>
  email.endsWith('@privaterelay.appleid.com');
