import { useEffect, useState } from 'react';

import { useCachedQuery } from '../../../hooks/useCachedQuery';
import { createUserSearchQuery } from '../../../queries/users';

const DEBOUNCE_MS = 250;

/** `data.items` holds the first users that match `searchText`, once the typing has paused. */
export function useUserSearch(searchText) {
  const [search, setSearch] = useState(searchText);
  useEffect(() => {
    const timer = setTimeout(() => setSearch(searchText.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  return useCachedQuery(createUserSearchQuery(search));
}
