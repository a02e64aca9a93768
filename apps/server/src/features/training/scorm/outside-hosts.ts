const COMMENT = /<!--.*?(-->|$)/gs;
const LOADING_TAG =
  /<(?:(?:script|iframe|img|video|audio|source|embed)\b[^<>]{0,300}?\bsrc|link\b[^<>]{0,300}?\bhref)=\\?["'](?:https?:)?\/\/([a-z\d.-]{4,100})/gi;
const VIDEO_EMBED =
  /\/(www\.youtube(?:-nocookie)?\.com|player\.vimeo\.com)\\?\/(?:embed|video)\\?\/\w/g;

/**
 * The hosts that this part of a file plainly loads from. Scripts name many that they never call,
 * so in them only embedded videos count.
 */
export function outsideHostsIn(type: string, bytes: Buffer): string[] {
  if (!/html|javascript|json/.test(type)) return [];
  const text = bytes.toString('latin1');
  const matches =
    type === 'text/html'
      ? text.replace(COMMENT, '').matchAll(LOADING_TAG)
      : text.matchAll(VIDEO_EMBED);
  return Array.from(matches, ([, host = '']) => host.toLowerCase());
}
