import { getMediaFilePath } from '../media/media-files.ts';
import type { Report } from './report-queries.ts';

/** Control codes can drive a terminal, and format characters can reorder or hide text. */
const UNSAFE_CHARACTER_PATTERN = /[\p{Control}\p{Format}\p{Line_Separator}\p{Paragraph_Separator}]/gu;

/** Returns `text` as one quoted line in which every unsafe character is an escape sequence. */
export function quoteUserText(text: string): string {
  return JSON.stringify(text).replaceAll(
    UNSAFE_CHARACTER_PATTERN,
    (character) => `\\u{${character.codePointAt(0)!.toString(16)}}`,
  );
}

export function formatReport(report: Report): string {
  const lines = [
    `Report ${report.id}: ${report.targetKind}, ${report.reason}, ${report.createdAt.toISOString()}`,
    `  Account:  @${report.reportedHandle}`,
    `  Reporter: ${report.reporterHandle ? `@${report.reporterHandle}` : report.reporterId}`,
  ];
  if (report.targetText) lines.push(`  Content:  ${quoteUserText(report.targetText)}`);
  if (report.details) lines.push(`  Details:  ${quoteUserText(report.details)}`);
  if (report.photoKey) {
    const relativePath = getMediaFilePath({ mediaDirectory: '.' }, report.photoKey, 'full');
    lines.push(`  Photo:    ${relativePath} in the server's media directory`);
  }
  return lines.join('\n');
}
