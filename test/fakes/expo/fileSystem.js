// expo-file-system's File, Directory and Paths, with the failures of its Swift and Kotlin source.

export const disk = {};

export function resetDisk() {
  Object.assign(disk, {
    documentUri: 'file:///container-1/Documents',
    bytesByUri: new Map(),
    directoryUris: new Set(),
    availableDiskSpace: 10e9,
    writeError: null,
  });
}

function getParentUri(uri) {
  return uri.slice(0, uri.lastIndexOf('/'));
}

export function writeFile(uri, bytes = []) {
  disk.directoryUris.add(getParentUri(uri));
  disk.bytesByUri.set(uri, Uint8Array.from(bytes));
}

export function listFileUris() {
  return [...disk.bytesByUri.keys()];
}

/** Reproduces an iOS app update, which moves the files to a container with a new path. */
export function moveDocumentDirectory(documentUri) {
  for (const [uri, bytes] of [...disk.bytesByUri]) {
    disk.bytesByUri.delete(uri);
    writeFile(uri.replace(disk.documentUri, documentUri), bytes);
  }
  disk.documentUri = documentUri;
}

class Path {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  get exists() {
    return disk.bytesByUri.has(this.uri) || disk.directoryUris.has(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error('Unable to delete file or directory: path does not exist');
    disk.directoryUris.delete(this.uri);
    listFileUris()
      .filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`))
      .forEach((uri) => disk.bytesByUri.delete(uri));
  }
}

export class Directory extends Path {
  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`File already exists: ${this.uri}`);
    disk.directoryUris.add(this.uri);
  }
}

export class File extends Path {
  get parentDirectory() {
    return new Directory(getParentUri(this.uri));
  }

  async bytes() {
    return disk.bytesByUri.get(this.uri);
  }

  async move(target) {
    const bytes = await this.bytes();
    if (!this.exists || !target.parentDirectory.exists || target.exists) {
      throw new Error(`Cannot move ${this.uri} to ${target.uri}`);
    }
    if (disk.writeError) throw disk.writeError;
    this.delete();
    writeFile(target.uri, bytes);
    this.uri = target.uri;
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  get document() {
    return new Directory(disk.documentUri);
  },
  get availableDiskSpace() {
    return disk.availableDiskSpace;
  },
};
