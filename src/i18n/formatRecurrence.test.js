import { createI18n } from './createI18n';
import { formatRecurrence } from './formatRecurrence';

test.each([
  ['en', { frequency: 'daily' }, 'Every day'],
  ['en', { frequency: 'weekly', interval: 1, weekdays: null }, 'Every week'],
  ['en', { frequency: 'weekly', weekdays: [7] }, 'Every week on Sunday'],
  [
    'en',
    { frequency: 'weekly', interval: 2, weekdays: [5, 1, 3] },
    'Every 2 weeks on Monday, Wednesday and Friday',
  ],
  ['en', { frequency: 'monthly', interval: 3 }, 'Every 3 months'],
  ['ro', { frequency: 'weekly', weekdays: [2, 4] }, 'În fiecare săptămână, marțea și joia'],
  [
    'en',
    { frequency: 'monthly', weekOfMonth: 2, weekdays: [2] },
    'Every month on the second Tuesday',
  ],
  [
    'ro',
    { frequency: 'monthly', weekOfMonth: -1, weekdays: [5] },
    'În fiecare lună, în ultima zi de vineri',
  ],
  ['ro', { frequency: 'daily', interval: 20 }, 'La fiecare 20 de zile'],
])('in %s, %j reads "%s"', (language, recurrence, expectedText) => {
  expect(formatRecurrence(recurrence, createI18n(language))).toBe(expectedText);
});
