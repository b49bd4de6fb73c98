/** Markup in which every interpolated string has been escaped. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | Html | readonly Html[];

function serializeValue(value: HtmlValue): string {
  if (typeof value === 'number') return String(Math.round(value * 100) / 100);
  if (typeof value === 'string') return value.replace(/[&<>"']/g, (match) => `&#${match.charCodeAt(0)};`);
  return 'markup' in value ? value.markup : value.map(({ markup }) => markup).join('');
}

/** A template tag that escapes strings, rounds numbers to two decimals and inserts `Html` values unchanged. */
export function buildHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  let markup = literals[0] ?? '';
  values.forEach((value, index) => {
    markup += serializeValue(value) + literals[index + 1];
  });
  return { markup };
}
