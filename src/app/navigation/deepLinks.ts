export type LinkTarget =
  { screen: 'home' } | { screen: 'paywall' } | { screen: 'propagation'; propagationId: string };

/** Reads `rootkin://home`, `rootkin://paywall` and `rootkin://cutting/<id>`, which the widgets open. */
export function parseDeepLink(url: string): LinkTarget | null {
  const [, host, propagationId] = /^rootkin:\/\/(\w+)(?:\/([\w-]+))?/.exec(url) ?? [];
  if (host === 'cutting' && propagationId !== undefined) {
    return { screen: 'propagation', propagationId };
  }
  return host === 'home' || host === 'paywall' ? { screen: host } : null;
}
