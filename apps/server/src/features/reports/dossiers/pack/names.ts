/** A path has at most three such names, which leaves room within the 260 characters of Windows. */
const MAX_LENGTH = 48;
const DEVICE = /^(con|prn|aux|nul|(com|lpt)[\d¹²³]|con(in|out)\$) *(\.|$)/i;

/** One name of a path, as close to the text as Windows, macOS and Linux all allow. */
function safeName(text: string): string {
  const name = text
    .normalize()
    .replace(/\s+/g, ' ')
    .replace(/[\\/:*?"<>|]/g, '-')
    .trim()
    .slice(0, MAX_LENGTH)
    // Controls, marks that turn the text around, and half a character left by the cut.
    .replace(/\p{C}/gu, '')
    .replace(/^[. ]+|[. ]+$/g, '');
  return DEVICE.test(name) ? `_${name}` : name;
}

/** Gives out paths, without extensions, of which no two differ only by case. */
export class Paths {
  private readonly uses = new Map<string, number>();

  /** `unnamed` stands for a name of which nothing is left. */
  constructor(private readonly unnamed: string) {}

  /** `within` is a path that was given out before. */
  claim(names: readonly string[], within?: string): string {
    const safe = names.map((name) => safeName(name) || this.unnamed);
    const wanted = [...(within ? [within] : []), ...safe].join('/');
    // A record's folder must not be named as another record's PDF is.
    return this.unique(wanted.replace(/\.(pdf)$/i, ' $1'));
  }

  private unique(path: string): string {
    const key = path.toUpperCase();
    const use = (this.uses.get(key) ?? 0) + 1;
    this.uses.set(key, use);
    return use === 1 ? path : this.unique(`${path} (${use})`);
  }
}
