import type { Preferences } from '@/lib/preferences';
import type { Option } from '@/ui';

/** Each language is named in itself, so that its speakers can find it from the other. */
export const languageOptions: Option<Preferences['language']>[] = [
  { value: 'en', label: 'English' },
  { value: 'sw', label: 'Kiswahili' },
];
