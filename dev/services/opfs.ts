/** Path-based access to the browser's origin private file system (OPFS). */

function splitPath(path: string): [directoryPath: string, name: string] {
  const separatorIndex = path.lastIndexOf('/');
  return [path.slice(0, separatorIndex + 1), path.slice(separatorIndex + 1)];
}

export async function getDirectoryHandle(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

async function getFileHandle(
  path: string,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  const [directoryPath, name] = splitPath(path);
  const directory = await getDirectoryHandle(directoryPath, options);
  return directory.getFileHandle(name, options);
}

/** A rejection handler that turns a missing entry into null and rethrows any other error. */
export function ignoreNotFound(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

export async function readFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

export async function hasFile(path: string): Promise<boolean> {
  return (await getFileHandle(path).catch(ignoreNotFound)) !== null;
}

/** Throws if `path` exists. Leaves no file if `writeContents` throws. */
export async function writeStream(
  path: string,
  writeContents: (stream: FileSystemWritableFileStream) => Promise<void>,
): Promise<void> {
  if (await hasFile(path)) throw new Error(`File already exists: ${path}`);
  const handle = await getFileHandle(path, { create: true });
  const stream = await handle.createWritable();
  try {
    await writeContents(stream);
    await stream.close();
  } catch (error) {
    await stream.abort();
    await deleteEntry(path);
    throw error;
  }
}

/** Throws if `path` exists. */
export function createFile(path: string, contents: Blob): Promise<void> {
  return writeStream(path, (stream) => stream.write(contents));
}

/** Returns the files in a directory and its subdirectories, or none if it does not exist. */
export async function readDirectoryTree(path: string): Promise<File[]> {
  const directory = await getDirectoryHandle(path).catch(ignoreNotFound);
  const files: File[] = [];
  for await (const entry of directory?.values() ?? []) {
    if (entry.kind === 'file') files.push(await entry.getFile());
    else files.push(...(await readDirectoryTree(`${path}/${entry.name}`)));
  }
  return files;
}

/** Deletes a file or a directory tree. Throws if `path` does not exist. */
export async function deleteEntry(path: string): Promise<void> {
  const [directoryPath, name] = splitPath(path);
  const directory = await getDirectoryHandle(directoryPath);
  await directory.removeEntry(name, { recursive: true });
}
