import { randomInt } from 'node:crypto';

// Omits 0, 1, I, L and O, which are confused when a code is read aloud or retyped.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const GROUP_LENGTH = 4;

export function generateInviteCode() {
  return Array.from({ length: 2 * GROUP_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

export function formatInviteCode(inviteCode) {
  return `${inviteCode.slice(0, GROUP_LENGTH)}-${inviteCode.slice(GROUP_LENGTH)}`;
}

export function normalizeInviteCode(text) {
  return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}
