export const MINUTE_MS = 60_000;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const DAYS_PER_WEEK = 7;

/** Monday to Sunday, as the API numbers them. */
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
