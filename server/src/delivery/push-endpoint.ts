/** The client chooses `endpoint` and the server posts to it, so only known push services are allowed. */
export function isAllowedPushEndpoint(endpoint: string, allowedHosts: string[]): boolean {
  if (!URL.canParse(endpoint)) return false;
  const { protocol, port, username, password, hostname } = new URL(endpoint);
  if (protocol !== 'https:' || port || username || password) return false;
  return allowedHosts.some((host) => hostname === host || hostname.endsWith(`.${host}`));
}
