import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../../hooks/account/useAccount';
import { listFilterOptions } from './resourceFilters';

/**
 * The filters of one screen over `resources`. The location is shared by all screens and saved on
 * the phone. A value that no resource has any longer is ignored.
 */
export function useResourceFilters(resources) {
  const { locationStore } = useAccount();
  const { locationKey } = useStore(locationStore);
  const [typeKey, setTypeKey] = useState(null);
  const [minCapacity, setMinCapacity] = useState(null);
  const options = useMemo(() => listFilterOptions(resources ?? []), [resources]);

  const values = useMemo(() => {
    const keepIfListed = (list, key) => (list.some((option) => option.key === key) ? key : null);
    return {
      typeKey: keepIfListed(options.types, typeKey),
      locationKey: keepIfListed(options.locations, locationKey),
      minCapacity: options.capacities.includes(minCapacity) ? minCapacity : null,
    };
  }, [options, typeKey, locationKey, minCapacity]);

  const setLocationKey = (key) => locationStore.setState({ locationKey: key });

  function clearFilters() {
    setTypeKey(null);
    setMinCapacity(null);
    setLocationKey(null);
  }

  return { values, options, setTypeKey, setLocationKey, setMinCapacity, clearFilters };
}
