import { toDateString } from './wallClock';

/** Splits items that are sorted by time into list sections, one per device-local date. */
export function groupByDate(items, getInstant) {
  const sections = [];
  for (const item of items) {
    const date = toDateString(getInstant(item));
    if (sections.at(-1)?.date !== date) sections.push({ key: date, date, data: [] });
    sections.at(-1).data.push(item);
  }
  return sections;
}
