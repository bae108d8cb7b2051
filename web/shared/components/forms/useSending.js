import { useEffect, useEffectEvent, useState } from 'react';
import { flushSync } from 'react-dom';

// The requests that await their replies, by the key of the draft that each one sends.
const requestsByDraft = new Map();

// Whether a form's values are on their way. A form that is closed and opened again meanwhile shows
// the same draft, so it waits for the same request, and calls `onSent` if that succeeds.
export default function useSending(draftKey, onSent) {
  const [earlierRequest] = useState(() => requestsByDraft.get(draftKey));
  const [isSending, setIsSending] = useState(Boolean(earlierRequest));

  const onEarlierSent = useEffectEvent((reply) => onSent(reply));
  useEffect(() => {
    earlierRequest
      ?.then((reply) => onEarlierSent(reply))
      // The form that made the request shows its failure.
      .catch(() => {})
      .finally(() => setIsSending(false));
  }, [earlierRequest]);

  async function waitFor(request) {
    if (draftKey) requestsByDraft.set(draftKey, request);
    setIsSending(true);
    try {
      return await request;
    } finally {
      requestsByDraft.delete(draftKey);
      // Unlocks the fields at once, so that a refused one can take the focus.
      flushSync(() => setIsSending(false));
    }
  }

  return { isSending, waitFor };
}
