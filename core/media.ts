/** Stored media is linked by path alone, so links outlive a change of the server's address. */
export const isStoredMedia = (url: string) =>
  /^\/media\/[\w-]+\.[a-z]+$/.test(url);

/** The small copy of a stored picture. Pictures on other sites have only one size. */
export const listSizeOf = (url: string) =>
  isStoredMedia(url) ? url.replace(/\.jpg$/, '-list.jpg') : url;
