import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Device } from '@/services/ports';

const withSalt = (salt: string, secret: string): string =>
  `${salt}:${bytesToHex(sha256(utf8ToBytes(salt + secret)))}`;

export const saltedHash = (device: Device, secret: string): string =>
  withSalt(bytesToHex(device.randomBytes(16)), secret);

export const isSaltedHash = (text: string): boolean => /^[\da-f]{32}:[\da-f]{64}$/.test(text);

export const matchesHash = (secret: string, hash: string): boolean =>
  withSalt(hash.slice(0, hash.indexOf(':')), secret) === hash;
