// Expo and the share sheet take percent-encoded URIs. react-native-blob-util takes raw paths.
const FILE_SCHEME = 'file://'

export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length)).replace(/\/$/, '')
    : uri
}

export function convertPathToUri(path: string): string {
  return path.startsWith('/')
    ? FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/')
    : path
}
