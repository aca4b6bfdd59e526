import { hash, verify } from '@node-rs/argon2';

export const hashPassword = (password) => hash(password);

/** Takes as long for an account with no password as for one with, so timing reveals nothing. */
export async function isRightPassword(passwordHash, password) {
    if (passwordHash) return verify(passwordHash, password);
    await hash(password);
    return false;
}
