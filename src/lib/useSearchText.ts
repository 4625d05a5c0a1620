import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MILLISECONDS = 250;

/** `box` is the props of a SearchBox; `search` is the debounced query parameter. */
export function useSearchText() {
  const [value, onChange] = useState('');
  const [debouncedText] = useDebounce(value.trim(), DEBOUNCE_MILLISECONDS);
  return { box: { value, onChange }, search: debouncedText || undefined };
}
