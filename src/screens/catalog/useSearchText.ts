import { useEffect, useState } from 'react';

import { toSearchText } from '@/domain/catalog';

const DEBOUNCE_DELAY_MS = 250;

/** Returns the search text of `typedText` once typing pauses. Clearing the field applies at once. */
export function useSearchText(typedText: string): string {
  const searchText = toSearchText(typedText);
  const [debouncedText, setDebouncedText] = useState(searchText);
  if (searchText === '' && debouncedText !== '') setDebouncedText('');
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(searchText), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [searchText]);
  return debouncedText;
}
