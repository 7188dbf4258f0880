import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";

export const MIN_PASSWORD_LENGTH = 12;

// One of the equivalent settings that OWASP recommends; it needs 16 MiB per hash.
const SCRYPT_OPTIONS = { N: 2 ** 14, r: 8, p: 5 };
const SALT_SIZE_BYTES = 16;
const KEY_SIZE_BYTES = 32;

/** Returns `scrypt:<salt>:<key>`. */
export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(SALT_SIZE_BYTES).toString("hex");
  const key = await deriveKey(password, salt);
  return `scrypt:${salt}:${key.toString("hex")}`;
}

/** Takes equally long when `passwordHash` is absent, so that timing does not reveal which editors exist. */
export async function verifyPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
  const [, salt = "", expectedKey] = passwordHash?.split(":") ?? [];
  const actualKey = await deriveKey(password, salt);
  return expectedKey !== undefined && timingSafeEqual(actualKey, Buffer.from(expectedKey, "hex"));
}

function deriveKey(password: string, salt: string): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(password.normalize("NFC"), salt, KEY_SIZE_BYTES, SCRYPT_OPTIONS, (error, key) => {
      if (error === null) {
        resolve(key);
      } else {
        reject(error);
      }
    });
  });
}
