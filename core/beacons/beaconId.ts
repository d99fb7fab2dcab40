/** The one spelling of a beacon's id, or null when the text is not one. */
export function canonicalBeaconId(text: string): string | null {
  const hex = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s:-]/g, '');
  return /^[0-9a-f]{32}$/.test(hex) ? hex : null;
}
