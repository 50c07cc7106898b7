import { Directory, File, Paths } from 'expo-file-system';

const getDirectory = () => new Directory(Paths.cache, 'photos');

/** Downloaded resource photos. The system may purge them at any time. */
export const photoCache = {
  async getUri(name) {
    const file = new File(getDirectory(), name);
    return file.exists ? file.uri : null;
  },

  async save(name, bytes) {
    const directory = getDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, name);
    file.write(bytes);
    return file.uri;
  },

  async clear() {
    const directory = getDirectory();
    if (directory.exists) directory.delete();
  },
};
