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
