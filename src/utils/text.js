/** Counts as the server does: Unicode code points after trimming. */
export function countCodePoints(text) {
  return [...text.trim()].length;
}

/** Removes case and diacritics, so that "sedinte" matches "Ședințe". */
export function normalizeForSearch(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

const DIGIT_RUN_WIDTH = 12;

// Hermes does not implement the `numeric` option of Intl.Collator on every platform.
function getSortKey(name) {
  return normalizeForSearch(name).replace(/\d+/g, (digits) =>
    digits.padStart(DIGIT_RUN_WIDTH, '0'),
  );
}

/** Alphabetical order that ignores case and diacritics, and puts "Lab 2" before "Lab 10". */
export function compareNames(first, second) {
  return getSortKey(first).localeCompare(getSortKey(second));
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function getInitials(displayName) {
  const initials = displayName
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return (initials.length > 1 ? initials[0] + initials.at(-1) : initials[0]).toUpperCase();
}
