export type Attributes = Record<string, string | number | undefined>;

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const NUMBER_PRECISION = 1000;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => ENTITIES[character]);
}

function formatValue(value: string | number): string {
  return typeof value === 'string'
    ? escapeHtml(value)
    : String(Math.round(value * NUMBER_PRECISION) / NUMBER_PRECISION);
}

/** Escapes attribute values and omits undefined ones. `innerMarkup` is inserted as it is. */
export function buildElement(tagName: string, attributes: Attributes, innerMarkup: string = ''): string {
  let attributeMarkup = '';
  for (const name of Object.keys(attributes)) {
    const value = attributes[name];
    if (value !== undefined) attributeMarkup += ` ${name}="${formatValue(value)}"`;
  }
  return `<${tagName}${attributeMarkup}>${innerMarkup}</${tagName}>`;
}
