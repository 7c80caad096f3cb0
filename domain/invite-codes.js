const CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

export const INVITE_CODE_LENGTH = 10;
export const INVITE_CODE_PATTERN = new RegExp(`^[${CROCKFORD_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

/**
 * Encodes one Crockford base32 character per byte. 256 is a multiple of 32, so there is no bias.
 *
 * @param {Uint8Array} randomBytes `INVITE_CODE_LENGTH` cryptographically random bytes.
 */
export function encodeInviteCode(randomBytes) {
  return Array.from(randomBytes, (byte) => CROCKFORD_ALPHABET[byte % 32]).join("");
}

/** Removes spaces and hyphens, and applies Crockford's decoding of case, I, L and O. */
export function normalizeInviteCode(text) {
  return text
    .toUpperCase()
    .replace(/[\s\-\u2010-\u2015]/g, "")
    .replace(/[IL]/g, "1")
    .replace(/O/g, "0");
}

/** Splits a code into two groups for display. */
export function formatInviteCode(code) {
  return `${code.slice(0, 5)}-${code.slice(5)}`;
}
