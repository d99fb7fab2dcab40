/** The files of the phone under test, by their address. */
export const disk = new Map<string, string>();

export const fileSystemModule = {
  documentDirectory: 'file:///documents/',
  cacheDirectory: 'file:///cache/',
  getInfoAsync: async uri => ({exists: disk.has(uri)}),
  readAsStringAsync: async (uri, {encoding, position, length} = {}) =>
    encoding === 'base64'
      ? btoa(disk.get(uri).slice(position, position + length))
      : disk.get(uri),
  writeAsStringAsync: jest.fn(async (uri, text) => void disk.set(uri, text)),
  async moveAsync({from, to}) {
    disk.set(to, disk.get(from));
    disk.delete(from);
  },
};
