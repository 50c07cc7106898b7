import dayjs from 'dayjs';
import { useEffect, useState } from 'react';

import { useAppResume } from './useAppResume';
import { useRuntime } from './useRuntime';

/**
 * The formatters. They are rebuilt on a language change, on resume, when the zone may differ, and at
 * midnight, so that every "Today" on screen is rendered again.
 */
export function useCurrentFormatters() {
  const { i18n, getFormatters } = useRuntime();
  const [formatters, setFormatters] = useState(getFormatters);
  useAppResume(() => setFormatters(getFormatters()));

  useEffect(() => {
    const updateFormatters = () => setFormatters(getFormatters());
    i18n.on('languageChanged', updateFormatters);
    return () => i18n.off('languageChanged', updateFormatters);
  }, [i18n, getFormatters]);

  useEffect(() => {
    const delayMs = dayjs().add(1, 'day').startOf('day').diff(dayjs());
    const timer = setTimeout(() => setFormatters(getFormatters()), delayMs);
    return () => clearTimeout(timer);
  }, [formatters, getFormatters]);

  return formatters;
}
