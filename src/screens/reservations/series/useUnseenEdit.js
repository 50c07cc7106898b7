import { useState } from 'react';

/**
 * The first of `requests` that was edited since they were first shown, which may be out of view.
 * `acceptEdit()` records that the reviewer has seen `editedRequest`.
 */
export function useUnseenEdit(requests) {
  const [seenRequests, setSeenRequests] = useState(requests);
  if (seenRequests.length === 0 && requests.length > 0) setSeenRequests(requests);

  const editedRequest = requests.find(({ id, version }) =>
    seenRequests.some((seen) => seen.id === id && seen.version < version),
  );
  const acceptEdit = () =>
    setSeenRequests(
      seenRequests.map((seen) => (seen.id === editedRequest.id ? editedRequest : seen)),
    );

  return { editedRequest, acceptEdit };
}
