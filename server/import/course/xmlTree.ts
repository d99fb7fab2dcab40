// The part of the DOM that togeojson reads. A full DOM takes many times the
// time and memory, and would stall the server on a long recording.
import {Parser} from 'htmlparser2';
import {refusals} from './wordings';

const [ELEMENT, TEXT, CDATA] = [1, 3, 4];
/** Far deeper than any route file, and shallow enough to walk by recursion. */
const DEEPEST = 200;

class XmlText {
  constructor(
    readonly textContent: string,
    readonly nodeType = TEXT,
  ) {}

  normalize() {}
}

export class XmlElement {
  readonly nodeType = ELEMENT;
  readonly nodes: (XmlElement | XmlText)[] = [];
  /** Every element of the document, by tag. */
  private readonly index: Map<string, XmlElement[]>;

  constructor(
    readonly tagName: string,
    private readonly values: Record<string, string> = {},
    readonly parentNode?: XmlElement,
  ) {
    this.index = parentNode?.index ?? new Map();
    if (!this.index.get(tagName)?.push(this)) {
      this.index.set(tagName, [this]);
    }
    parentNode?.nodes.push(this);
  }

  get nodeName() {
    return this.tagName;
  }

  get localName() {
    return this.tagName.slice(this.tagName.indexOf(':') + 1);
  }

  get childNodes() {
    return Object.assign(this.nodes, {item: Array.prototype.at});
  }

  get attributes() {
    return Object.entries(this.values).map(([name, value]) => ({name, value}));
  }

  get textContent(): string {
    return this.nodes.reduce((text, node) => text + node.textContent, '');
  }

  set textContent(text: string) {
    this.nodes.splice(0, Infinity, new XmlText(text));
  }

  normalize() {}

  getAttribute(name: string) {
    return this.values[name] ?? null;
  }

  getElementsByTagName(tag: string) {
    const everywhere = this.index.get(tag);
    return everywhere && this.parentNode
      ? this.collect(other => other === tag, [])
      : (everywhere ?? []);
  }

  /** togeojson asks for one name under any prefix, or for all under a prefix that the parent declares. */
  getElementsByTagNameNS(uri: string, localName: string) {
    const declared = this.parentNode?.attributes.find(
      ({name, value}) => name.startsWith('xmlns:') && value === uri,
    );
    const prefix = `${declared?.name.split(':')[1]}:`;
    return this.collect(
      tag =>
        uri === '*' ? tag.endsWith(`:${localName}`) : tag.startsWith(prefix),
      [],
    );
  }

  private collect(matches: (tag: string) => boolean, found: XmlElement[]) {
    for (const node of this.nodes) {
      if (node instanceof XmlElement) {
        if (matches(node.tagName)) {
          found.push(node);
        }
        node.collect(matches, found);
      }
    }
    return found;
  }
}

export function parseXml(text: string) {
  const document = new XmlElement('#document');
  let open = document;
  let depth = 0;
  let textType = TEXT;
  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        if (++depth > DEEPEST) {
          throw refusals.damaged('XML', `<${tag}> is nested too deeply`);
        }
        open = new XmlElement(tag, attributes, open);
      },
      onclosetag() {
        depth--;
        open = open.parentNode ?? document;
      },
      ontext(piece) {
        // Indentation is dropped, but not a space between two entities.
        if (piece.trim() || open.nodes.at(-1) instanceof XmlText) {
          open.nodes.push(new XmlText(piece, textType));
        }
      },
      oncdatastart: () => (textType = CDATA),
      oncdataend: () => (textType = TEXT),
    },
    {xmlMode: true},
  );
  parser.write(text.replaceAll('\r\n', '\n'));
  if (open !== document) {
    throw refusals.damaged('XML', `<${open.tagName}> is never closed`);
  }
  return document;
}
