function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’-]/g, '')
    .toLowerCase();
}

/** Whether every word of `search` is part of one of `texts`, or `search` is part of `phone`. */
export function matchesSearch(
  search: string | null | undefined,
  texts: string[],
  phone: string | null,
): boolean {
  if (!search) {
    return true;
  }
  const digits = search.replace(/[\s()+-]/g, '');
  if (/^\d{3,}$/.test(digits) && phone?.includes(digits.replace(/^0/, ''))) {
    return true;
  }
  const foldedText = foldText(texts.join(' '));
  return foldText(search)
    .split(/\s+/)
    .every(word => foldedText.includes(word));
}
