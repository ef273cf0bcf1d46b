import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const CIPHER_OPTIONS = { authTagLength: 16 };
const VISIBLE_CHARACTER_COUNT = 4;

export function maskIban(iban) {
  return iban.slice(-VISIBLE_CHARACTER_COUNT).padStart(iban.length, '*');
}

/** `userId` is authenticated with the ciphertext, so a value that is copied to another user's row does not decrypt. */
export function encryptIban(key, userId, iban) {
  const nonce = randomBytes(NONCE_BYTE_COUNT);
  const cipher = createCipheriv(ALGORITHM, key, nonce, CIPHER_OPTIONS).setAAD(Buffer.from(userId));
  const encryptedBytes = Buffer.concat([cipher.update(iban), cipher.final()]);
  return [nonce, cipher.getAuthTag(), encryptedBytes].map((bytes) => bytes.toString('base64url')).join('.');
}

export function decryptIban(key, userId, ciphertext) {
  const [nonce, authTag, encryptedBytes] = ciphertext.split('.').map((text) => Buffer.from(text, 'base64url'));
  try {
    const decipher = createDecipheriv(ALGORITHM, key, nonce, CIPHER_OPTIONS);
    decipher.setAAD(Buffer.from(userId)).setAuthTag(authTag);
    return Buffer.concat([decipher.update(encryptedBytes), decipher.final()]).toString();
  } catch (cause) {
    throw new Error(`IBAN_ENCRYPTION_KEY does not decrypt the IBAN of user "${userId}"`, { cause });
  }
}

export function canDecryptIban(key, userId, ciphertext) {
  try {
    decryptIban(key, userId, ciphertext);
    return true;
  } catch {
    return false;
  }
}

/** Returns a keyed hash that tells whether a user's IBAN has changed, without decrypting it. */
export function getIbanFingerprint(key, userId, iban) {
  const fingerprintKey = Buffer.from(hkdfSync('sha256', key, userId, 'iban fingerprint', key.length));
  return createHmac('sha256', fingerprintKey).update(iban).digest('hex');
}
