import { getCalendars, getLocales } from 'expo-localization';

export const locale = {
  getLanguageCode: () => getLocales()[0].languageCode,
  uses24HourClock: () => getCalendars()[0].uses24hourClock,
  getTimeZone: () => getCalendars()[0].timeZone,
};
