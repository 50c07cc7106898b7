import { useEffect, useState } from 'react';

import { useAppResume } from './useAppResume';
import { useRuntime } from './useRuntime';

/** The formatters, rebuilt on a language change and on resume, when the date or zone may differ. */
export function useCurrentFormatters() {
  const { i18n, getFormatters } = useRuntime();
  const [formatters, setFormatters] = useState(getFormatters);
  useAppResume(() => setFormatters(getFormatters()));

  useEffect(() => {
    const updateFormatters = () => setFormatters(getFormatters());
    i18n.on('languageChanged', updateFormatters);
    return () => i18n.off('languageChanged', updateFormatters);
  }, [i18n, getFormatters]);

  return formatters;
}
