/** One typed number as digits and hyphens, or null when the text is anything else. */
export function normalizePhone(text: string): string | null {
  const number = text
    .normalize('NFKC')
    .replace(/[\s()‐-―−ー-]+/g, '-')
    .replace(/^-|-$/g, '');
  return /^\d[\d-]*\d$/.test(number) ? number : null;
}
