/** A phone tells an app nothing before closing it. Returns what ends the warning. */
export const warnBeforeClosing = () => () => {};
