import { randomBytes } from 'node:crypto'
import { hash, verify } from '@node-rs/argon2'

/** Argon2id with the library's defaults. */
export function hashPassword(password: string): Promise<string> {
  return hash(password)
}

export function generatePassword(): string {
  return randomBytes(15).toString('base64url')
}

/** An unknown user (no `passwordHash`) costs one hash too, so timing reveals no account. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password)
  await hashPassword(password)
  return false
}
