import { NotFoundError } from '../http/errors.js';
import { encryptIban, getIbanFingerprint, maskIban } from './ibanEncryption.js';
import { findPayoutAccount, upsertPayoutAccount } from './payoutAccountRepository.js';

export async function getPayoutAccount({ database }, userId) {
  const account = await findPayoutAccount(database, userId);
  if (!account) {
    throw new NotFoundError('Payout account of user', userId);
  }
  return account;
}

export async function savePayoutAccount({ config, database, clock }, userId, { holderName, iban }) {
  const ibanFingerprint = getIbanFingerprint(config.ibanEncryptionKey, userId, iban);
  const previousAccount = await findPayoutAccount(database, userId);
  const account = {
    userId,
    holderName,
    iban: maskIban(iban),
    ibanCiphertext: encryptIban(config.ibanEncryptionKey, userId, iban),
    ibanFingerprint,
    verified: previousAccount?.ibanFingerprint === ibanFingerprint && Boolean(previousAccount.verified),
    updatedAt: clock.now(),
  };
  await upsertPayoutAccount(database, account);
  return account;
}
