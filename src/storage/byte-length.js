const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/;

/** Returns an upper bound of the UTF-8 length of `text`, exact for ASCII, without encoding it. */
export function getMaxByteLength(text) {
  return NON_ASCII_PATTERN.test(text) ? text.length * 3 : text.length;
}
