import {JOIN_CODE_LENGTH} from '@bladetime/core';
import {createHash, randomBytes, randomInt} from 'node:crypto';

/** Omits 0, O, 1, I and L, which look alike. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function generateCode(length: number): string {
  return Array.from({length}, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

export function generateJoinCode(): string {
  return generateCode(JOIN_CODE_LENGTH);
}

/** Returns 5 groups of 4 characters: 99 random bits. */
export function generateRecoveryCode(): string {
  return Array.from({length: 5}, () => generateCode(4)).join('-');
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A fast hash suffices for tokens and recovery codes, which are too random to guess. */
export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Ignores case, spaces and separators. */
export function hashRecoveryCode(recoveryCode: string): string {
  return computeSha256(recoveryCode.toUpperCase().replace(/[^A-Z0-9]/g, ''));
}
