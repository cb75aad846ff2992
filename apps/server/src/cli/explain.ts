type SystemError = NodeJS.ErrnoException & { port?: number; address?: string; hostname?: string };

function cause({ code, syscall, path = 'a file', port = 0, address, hostname }: SystemError) {
  if (syscall === 'listen' || syscall === 'getaddrinfo') {
    if (code === 'EADDRINUSE') return `Port ${port} is taken. Choose another with --port.`;
    if (code === 'EACCES') return `This user may not listen on port ${port}. Choose another with --port.`;
    return `${hostname ?? address ?? 'That'} is not an address of this machine. Choose another with --host.`;
  }
  switch (code) {
    case 'EACCES':
    case 'EPERM':
    case 'EROFS':
      return `This user may not write or read ${path}.`;
    case 'ENOENT':
      return `${path} was not found.`;
    case 'ENOTDIR':
    case 'EEXIST':
      return `${path} can't be made: a file is in the way.`;
    case 'EISDIR':
      return 'A folder was given in place of a file.';
    case 'ENOSPC':
    case 'EDQUOT':
    case 'EFBIG':
    case 'SQLITE_FULL':
      return 'The disk is full.';
    case 'SQLITE_CANTOPEN':
    case 'SQLITE_READONLY':
    case 'SQLITE_READONLY_DIRECTORY':
      return 'This user may not write in the data folder.';
    case 'SQLITE_NOTADB':
    case 'SQLITE_CORRUPT':
      return 'The SQLite file in the data folder is damaged. Restore a backup into a new folder.';
    case 'ERR_INVALID_URL':
      return "The database URL can't be read. Percent-encode any special character in its password.";
    default:
      return undefined;
  }
}

/** Why a command failed, in one line. */
export function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return cause(error) ?? (error.message || error.name).replace(/\s*\n\s*/g, ' ');
}
