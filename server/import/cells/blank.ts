const BLANK =
  /^([-‐－―—ー/／\s]*|なし|無し?|不明|未定|n\/a|null|none|nan|#n\/a)$/i;

/** Whether a cell is empty, or holds what people and programs write for "nothing". */
export const isBlank = (cell: string) => BLANK.test(cell);
