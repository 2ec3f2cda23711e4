import { escape } from 'html-escaper';

/** Markup that is already escaped. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | readonly Html[] | string | number | false | undefined;

function renderValue(value: HtmlValue): string {
  if (value === false || value === undefined) return '';
  if (typeof value !== 'object') return escape(String(value));
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag that escapes every value, so that a name or an answer always stays text. */
export function html(parts: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: parts.map((part, index) => part + renderValue(values[index])).join('') };
}
