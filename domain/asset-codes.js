import { LIMITS } from "./limits.js";

const NON_ASCII_PATTERN = /[^ -~]/;
const LAST_NUMBER_PATTERN = /^(.*?)(\d{1,9})(\D*)$/;
const SORT_KEY_DIGIT_COUNT = 16;

/** Returns the value under which two codes count as the same code. */
export function getCodeKey(code) {
  const key = code.trim().toLowerCase();
  // normalize is a slow platform call on Hermes, and ASCII text is already normalized.
  return NON_ASCII_PATTERN.test(key) ? key.normalize("NFC") : key;
}

const sortKeysByCode = new Map();

/** Returns a string that sorts codes naturally (A2 before A10) under `<`, with no collator. */
export function getCodeSortKey(code) {
  let sortKey = sortKeysByCode.get(code);
  if (sortKey === undefined) {
    sortKey = getCodeKey(code).replace(/\d+/g, (digits) =>
      digits.padStart(SORT_KEY_DIGIT_COUNT, "0"),
    );
    sortKeysByCode.set(code, sortKey);
  }
  return sortKey;
}

/** Returns whether an asset other than `assetId` has `code`. Retired assets count. */
export function isCodeUsed({ assets, code, assetId }) {
  return assets.listByKey(getCodeKey(code)).some((asset) => asset.id !== assetId);
}

function appendSuffix(code, suffix) {
  // A cut inside a surrogate pair would leave its first half behind.
  const prefix = code.slice(0, LIMITS.codeLength - suffix.length).replace(/[\uD800-\uDBFF]$/, "");
  return prefix + suffix;
}

/** Returns `code` if it is free in the `assets` table, or else with the first free "-2", "-3", … */
export function getAvailableCode({ assets, code, assetId }) {
  let candidate = code;
  for (let number = 2; isCodeUsed({ assets, code: candidate, assetId }); number += 1) {
    candidate = appendSuffix(code, `-${number}`);
  }
  return candidate;
}

/**
 * Returns the first free code that follows `previousCode` (RR-16 after RR-15), or "" if none does.
 */
export function suggestNextCode({ assets, previousCode }) {
  const match = LAST_NUMBER_PATTERN.exec(previousCode);
  if (!match) return "";

  const [, prefix, digits, suffix] = match;
  let number = Number(digits);
  let code;
  do {
    number += 1;
    code = prefix + String(number).padStart(digits.length, "0") + suffix;
  } while (isCodeUsed({ assets, code }));
  return code.length <= LIMITS.codeLength ? code : "";
}
