import escapeHtml from 'escape-html';

export class Html {
  constructor(readonly markup: string) {}
}

/** A template in which every value is text, unless it is itself made by `markup`. */
export const markup = (
  pieces: TemplateStringsArray,
  ...values: (string | Html | null | undefined)[]
) =>
  new Html(
    String.raw(
      {raw: pieces},
      ...values.map(value =>
        value instanceof Html ? value.markup : escapeHtml(value ?? ''),
      ),
    ),
  );
