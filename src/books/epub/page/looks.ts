import type { Attributes } from './elementRoles';

/** The few things about type that tell what a piece of text is. */
interface Look {
  isBold?: boolean;
  isLarge?: boolean;
  isRaised?: boolean;
}

const SMALLEST_LARGE_SIZE: Record<string, number> = { pt: 13, px: 19, em: 1.2, rem: 1.2, '%': 120 };
const PLAIN: Look = {};
const LOOK_BY_TAG = new Map<string, Look>([
  ['b', { isBold: true }],
  ['strong', { isBold: true }],
  ['big', { isLarge: true }],
]);

function lookOfDeclarations(css: string): Look {
  const size = /font-size\s*:\s*(?:([\d.]+)(pt|px|r?em|%)|(?:x+-)?large)/.exec(css);
  return {
    ...(/font-weight\s*:\s*(bold|[6-9]00)/.test(css) && { isBold: true }),
    ...(size && (!size[1] || Number(size[1]) >= SMALLEST_LARGE_SIZE[size[2]]) && { isLarge: true }),
    ...(/vertical-align\s*:\s*super/.test(css) && { isRaised: true }),
  };
}

/**
 * Google Docs, Calibre and InDesign often mark headings and note numbers by type alone, through
 * rules for one class each. No other kind of rule is read.
 */
export class Looks {
  private readonly byClass = new Map<string, Look>();

  addStylesheet(css: string): void {
    for (const rule of css.split('}')) {
      const [selector, declarations] = rule.split('{');
      const className = /^(?:span|p|div|a)?\.([\w-]+)$/.exec(selector.trim())?.[1];
      if (!className || !declarations) continue;
      const look = lookOfDeclarations(declarations);
      if (Object.keys(look).length > 0) this.byClass.set(className, look);
    }
  }

  of(tag: string, { class: classes, style }: Attributes): Look {
    let look = LOOK_BY_TAG.get(tag) ?? PLAIN;
    classes?.split(' ').forEach((name) => {
      if (this.byClass.has(name)) look = { ...look, ...this.byClass.get(name) };
    });
    const hasOwnType = style !== undefined && (style.includes('font-') || style.includes('super'));
    return hasOwnType ? { ...look, ...lookOfDeclarations(style) } : look;
  }
}
