import escapeHtml from 'escape-html';

/** Markup that is inserted into a template as it is. */
export class Html {
  constructor(readonly markup: string) {}
}

type TemplateValue = Html | string | number | false | null | undefined | TemplateValue[];

/** Escapes every value except `Html`. `false`, `null` and `undefined` render nothing. */
export function html(literals: TemplateStringsArray, ...values: TemplateValue[]): Html {
  return new Html(String.raw({ raw: literals }, ...values.map(renderValue)));
}

function renderValue(value: TemplateValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value === false ? '' : escapeHtml(String(value ?? ''));
}
