import { normalizeForSearch } from '../../utils/text';

// A resource's type is free text, so its default icon is chosen by English and Romanian keywords.
const ICON_PATTERNS = [
  [/\b(bike|bicycle|biciclet)/, 'bike'],
  [/\b(parking|parcar)/, 'parking'],
  [/\b(vehic|cars?\b|vans?\b|truck|masin|auto|dub)/, 'car-outline'],
  [/(room|\bhall|\boffice|\bstudio|\bsal[ai]\b|\bspati)/, 'door-open'],
  [/\b(desk|birou)/, 'desk'],
  [/\b(laptop|computer|calculator)/, 'laptop'],
  [/\b(equipment|echipament|projector|proiector|device|aparat)/, 'projector'],
  [/\b(tool|unelt|scul)/, 'tools'],
];

/** The icon that the operator chose, or else one that suits the resource's type. */
export function getResourceIcon({ icon, type }) {
  if (icon) return icon;
  const normalizedType = normalizeForSearch(type);
  return ICON_PATTERNS.find(([pattern]) => pattern.test(normalizedType))?.[1] ?? 'cube-outline';
}
