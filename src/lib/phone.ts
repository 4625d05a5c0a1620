/** A Kenyan number as `0712 345 678`. Any other text is returned unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+?254(\d{3})(\d{3})(\d{3})$/, '0$1 $2 $3');
}
