/** The CSS properties that the content model can represent. */
export interface Declarations {
  isItalic?: boolean;
  isBold?: boolean;
  script?: 'super' | 'sub';
  align?: 'left' | 'center' | 'right';
  display?: 'none' | 'block' | 'inline';
  isPreformatted?: boolean;
  hasListMarker?: boolean;
  isFloating?: boolean;
}

const MIN_BOLD_WEIGHT = 600;
/** Text for screen readers only is moved off screen by at least this much, in any unit: `left: -999em`. */
const MAX_OFF_SCREEN_LEFT = -999;

function parseDeclaration(property: string, value: string): Declarations {
  switch (property) {
    case 'font-style':
      return { isItalic: value === 'italic' || value === 'oblique' };
    case 'font-weight':
      return { isBold: value.startsWith('bold') || Number(value) >= MIN_BOLD_WEIGHT };
    case 'vertical-align':
      return value === 'super' || value === 'sub' ? { script: value } : {};
    case 'text-align':
      return { align: value === 'center' || value === 'right' ? value : 'left' };
    case 'display':
      if (value === 'none') return { display: 'none' };
      return { display: value.startsWith('inline') ? 'inline' : 'block' };
    case 'left':
      return parseFloat(value) <= MAX_OFF_SCREEN_LEFT ? { display: 'none' } : {};
    case 'white-space':
      return { isPreformatted: value.startsWith('pre') };
    case 'list-style':
    case 'list-style-type':
      return { hasListMarker: !value.includes('none') };
    case 'float':
      return { isFloating: value === 'left' };
    default:
      return {};
  }
}

export function parseDeclarations(cssText: string): Declarations {
  const declarations: Declarations = {};
  for (const declaration of cssText.toLowerCase().split(';')) {
    const [property = '', value = ''] = declaration.split(/[:!]/, 2).map((part) => part.trim());
    if (value !== 'inherit') Object.assign(declarations, parseDeclaration(property, value));
  }
  return declarations;
}
