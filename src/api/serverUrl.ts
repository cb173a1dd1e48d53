// React Native's URL class does not validate. Credentials, a query and a fragment do not match.
const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?((?:[a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(?::\d{1,5})?)(\/[\w./~%-]*)?$/i;

/** Returns the normalized address, or null when it is invalid. The scheme defaults to `https`. */
export function parseServerUrl(
  text: string,
  isHttpAllowed: boolean,
): string | null {
  const [, scheme = 'https', host, path = ''] =
    SERVER_URL_PATTERN.exec(text.trim()) ?? [];
  if (
    host === undefined ||
    (scheme.toLowerCase() === 'http' && !isHttpAllowed)
  ) {
    return null;
  }
  return `${scheme}://${host}`.toLowerCase() + path.replace(/\/+$/, '');
}
