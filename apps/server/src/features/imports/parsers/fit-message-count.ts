const COMPRESSED_TIMESTAMP_FLAG = 0x80;
const DEFINITION_FLAG = 0x40;
const DEVELOPER_DATA_FLAG = 0x20;
/** The reserved byte, the architecture and the global message number. */
const DEFINITION_PREFIX_BYTES = 4;
/** A field's number, size and type. */
const FIELD_DEFINITION_BYTES = 3;

type MessageLayout = { byteCount: number; fieldCount: number };

/**
 * Walks the record headers without decoding them. The decoder has no limit of its own, and allocates an object for each
 * message, which can be a single byte. Stops at a message without a definition, and leaves that error to the decoder.
 */
export function countFitMessages(bytes: Uint8Array): { messageCount: number; fieldCount: number } {
  const layoutsByLocalType: MessageLayout[] = [];
  const totals = { messageCount: 0, fieldCount: 0 };
  let offset = bytes[0] ?? 0;

  function readFieldDefinitions(layout: MessageLayout): void {
    const fieldCount = bytes[offset] ?? 0;
    offset += 1;
    layout.fieldCount += fieldCount;
    for (let index = 0; index < fieldCount; index += 1) {
      layout.byteCount += bytes[offset + 1] ?? 0;
      offset += FIELD_DEFINITION_BYTES;
    }
  }

  while (offset < bytes.length) {
    const header = bytes[offset]!;
    const isCompressed = (header & COMPRESSED_TIMESTAMP_FLAG) !== 0;
    const localType = isCompressed ? (header >> 5) & 0x03 : header & 0x0f;
    offset += 1;
    totals.messageCount += 1;
    if (!isCompressed && header & DEFINITION_FLAG) {
      const layout = { byteCount: 0, fieldCount: 0 };
      offset += DEFINITION_PREFIX_BYTES;
      readFieldDefinitions(layout);
      if (header & DEVELOPER_DATA_FLAG) readFieldDefinitions(layout);
      layoutsByLocalType[localType] = layout;
      continue;
    }
    const layout = layoutsByLocalType[localType];
    if (!layout) break;
    offset += layout.byteCount;
    totals.fieldCount += layout.fieldCount;
  }
  return totals;
}
