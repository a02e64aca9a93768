import { memo, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { fonts, space, STRIPE, stripeColor, useTheme, type Theme, type Tone } from '../theme';
import type { FrameProps } from './frame-props';

const TONES: Tone[] = ['primary', 'valid', 'warning', 'danger', 'muted'];
const ICON_SIZE = 16;

const clamp = (lines: number): string =>
  `display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: ${lines}; overflow: hidden`;

function sheetOf({ colors, fontSize, fontScale }: Theme): string {
  const tones = TONES.map(
    (tone) => `.grid-box[data-tone=${tone}] {
      --ink: ${colors[tone]}; --tint: ${colors[`${tone}Tint`]}; --stripe: ${stripeColor(colors, tone)} }`,
  );
  return `${tones.join('\n')}
    .grid-box { display: flex; flex: none; box-sizing: border-box;
      border: solid ${colors.line}; border-width: 0 1px 1px 0 }
    .grid-box > * { display: flex; flex: 1; flex-direction: column; align-items: stretch; min-width: 0;
      padding: 0 ${space.sm}px; border: 0; background: none; color: ${colors.text};
      font: ${(fontSize - 2) * fontScale}px/1.35 ${fonts.strong}; text-align: start; text-decoration: none;
      overflow-wrap: break-word }
    .grid-box[role=cell] > * { justify-content: center; padding-left: ${space.sm + ICON_SIZE + 6}px;
      background: ${space.sm}px center no-repeat; background-color: var(--tint); color: var(--ink) }
    .grid-box[role=cell] span { ${clamp(2)} }
    .grid-box[role=rowheader] > * { justify-content: center; padding-left: ${space.md}px;
      border-left: ${STRIPE}px solid var(--stripe, transparent); background: ${colors.surface} }
    .grid-box[role=columnheader] > * { justify-content: space-between; padding: ${space.sm}px;
      background: ${colors.mutedTint} }
    .grid-box[role][data-selected=true] > *, .grid-box[role] > :is(a, button):is(:hover, :active) {
      background-color: ${colors.primaryTint}; cursor: pointer }
    [role=columnheader] .grid-title { ${clamp(3)} }
    [role=rowheader] .grid-title { font-size: ${fontSize * fontScale}px }
    [role=rowheader] .grid-title, .grid-detail {
      overflow: hidden; text-overflow: ellipsis; white-space: nowrap }
    .grid-detail { color: ${colors.muted}; font-family: ${fonts.regular} }
    .grid-note { color: var(--ink); font-family: ${fonts.strong} }`;
}

/** As a background, an icon costs next to nothing to paint. */
function iconRules({ colors }: Theme, name: string, drawing: string): string[] {
  return TONES.map((tone) => {
    const image = encodeURIComponent(drawing.replaceAll('currentColor', colors[tone]));
    return `.grid-box[data-icon=${name}][data-tone=${tone}] > * {
      background-image: url("data:image/svg+xml,${image}") }`;
  });
}

/** The style sheet that all of a grid's boxes share. */
export const BoxLooks = memo(function BoxLooks({ glyphs }: Pick<FrameProps, 'glyphs'>): ReactNode {
  const theme = useTheme();
  const models = useRef<HTMLDivElement>(null);
  const [drawings, setDrawings] = useState<string[]>([]);
  useLayoutEffect(() => {
    const drawn = Array.from(models.current?.querySelectorAll('svg') ?? []);
    setDrawings(drawn.map((svg) => new XMLSerializer().serializeToString(svg)));
  }, [glyphs]);
  const icons = drawings.flatMap((one, at) => iconRules(theme, glyphs[at]?.displayName ?? '', one));
  return (
    <div hidden ref={models}>
      <style>{[sheetOf(theme), ...icons].join('\n')}</style>
      {glyphs.map((Drawing) => (
        <Drawing key={Drawing.displayName} color="currentColor" size={ICON_SIZE} />
      ))}
    </div>
  );
});
