import { setImmediate } from 'node:timers/promises';
import { Parser } from 'htmlparser2';
import { ActivityFileError } from './activity-file-error.ts';
import { createFileContent, type FileContent } from './file-content.ts';

/** Element names arrive in lower case and without their namespace prefix, because exporters vary in both. */
export type XmlHandler = {
  openElement(name: string, attributes: Record<string, string>): void;
  closeElement(name: string, text: string, parentName: string | undefined): void;
};

type XmlHandlerFactory = (content: FileContent) => XmlHandler;

const CHUNK_BYTES = 256 * 1024;
const MAX_ELEMENT_DEPTH = 32;
/** Bounds the memory of one element's text and attributes. */
const MAX_BYTES_BETWEEN_ELEMENTS = 16 * CHUNK_BYTES;

function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase();
}

/** Streams the document to the handler for its root element, and yields to the event loop between chunks. */
export async function readXmlFile(
  bytes: Uint8Array,
  handlerFactoriesByRootName: ReadonlyMap<string, XmlHandlerFactory>,
): Promise<FileContent> {
  const content = createFileContent();
  const openElementNames: string[] = [];
  let handler: XmlHandler | undefined;
  let text = '';
  let chunkOffset = 0;
  let lastElementOffset = 0;

  function handleOpenTag(qualifiedName: string, attributes: Record<string, string>): void {
    const name = getLocalName(qualifiedName);
    handler ??= handlerFactoriesByRootName.get(name)?.(content);
    if (!handler) throw new ActivityFileError('unsupported_format', 'root element has no handler');
    openElementNames.push(name);
    if (openElementNames.length > MAX_ELEMENT_DEPTH) {
      throw new ActivityFileError('malformed_file', `element depth exceeds ${MAX_ELEMENT_DEPTH}`);
    }
    text = '';
    lastElementOffset = chunkOffset;
    handler.openElement(name, attributes);
  }

  function handleCloseTag(): void {
    const name = openElementNames.pop();
    if (name !== undefined) handler?.closeElement(name, text.trim(), openElementNames.at(-1));
    text = '';
  }

  function handleText(fragment: string): void {
    text += fragment;
  }

  const parser = new Parser(
    { onopentag: handleOpenTag, onclosetag: handleCloseTag, ontext: handleText },
    { xmlMode: true },
  );
  const decoder = new TextDecoder();
  while (chunkOffset < bytes.length && chunkOffset - lastElementOffset <= MAX_BYTES_BETWEEN_ELEMENTS) {
    parser.write(decoder.decode(bytes.subarray(chunkOffset, chunkOffset + CHUNK_BYTES), { stream: true }));
    chunkOffset += CHUNK_BYTES;
    await setImmediate();
  }
  if (!handler) throw new ActivityFileError('unsupported_format', 'file has no XML element');
  if (openElementNames.length > 0) {
    throw new ActivityFileError('malformed_file', `parsing ended inside ${openElementNames.length} open elements`);
  }
  return content;
}
