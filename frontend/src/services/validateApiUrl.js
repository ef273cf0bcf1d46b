/** Throws unless `apiUrl` is an HTTPS address. Outside a release build, HTTP is also accepted. */
export function validateApiUrl(apiUrl, { isRelease }) {
  const prefixes = isRelease ? ['https://'] : ['https://', 'http://'];
  if (!prefixes.some((prefix) => apiUrl?.startsWith(prefix))) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with ${prefixes.join(' or ')}, but is ${JSON.stringify(apiUrl)}`);
  }
}
