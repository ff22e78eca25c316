import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

export const newToken = () => randomBytes(32).toString('base64url');

export const sha256 = text => createHash('sha256').update(text).digest();

/** Everything that depends on APP_SECRET, so that a copy of the database alone gives nothing away. */
export class Vault {
  #hashKey;
  #sealKey;

  constructor(appSecret) {
    const keyFor = use =>
      Buffer.from(hkdfSync('sha256', appSecret, '', use, 32));
    this.#hashKey = keyFor('hash');
    this.#sealKey = keyFor('seal');
  }

  hash(text) {
    return createHmac('sha256', this.#hashKey).update(text).digest();
  }

  seal(text) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(CIPHER, this.#sealKey, iv);
    return Buffer.concat([
      iv,
      cipher.update(text),
      cipher.final(),
      cipher.getAuthTag(),
    ]);
  }

  open(sealed) {
    const decipher = createDecipheriv(
      CIPHER,
      this.#sealKey,
      sealed.subarray(0, IV_BYTES),
    );
    decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    const body = sealed.subarray(IV_BYTES, -TAG_BYTES);
    return Buffer.concat([decipher.update(body), decipher.final()]).toString();
  }
}
