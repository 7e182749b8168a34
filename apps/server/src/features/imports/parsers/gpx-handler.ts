import { GPX_CREATOR } from '@streetglow/core/gpx';
import { ActivityFileError } from './activity-file-error.ts';
import { appendSample, type FileContent, type FileSample } from './file-content.ts';
import type { XmlHandler } from './xml-reader.ts';
import { parseNumber, readSampleElement } from './xml-samples.ts';

/** Reads GPX 1.0 and 1.1. All tracks form one activity, with a pause between track segments. */
export function createGpxHandler(content: FileContent): XmlHandler {
  let sample: FileSample | null = null;
  let segmentIndex = 0;
  let hasRoute = false;
  let documentName: string | null = null;

  function openElement(name: string, attributes: Record<string, string>): void {
    if (name === 'gpx') content.isOwnExport = attributes.creator === GPX_CREATOR;
    if (name === 'rte') hasRoute = true;
    if (name === 'trkseg') segmentIndex += 1;
    if (name === 'trkpt') {
      sample = appendSample(content, segmentIndex);
      sample.lat = parseNumber(attributes.lat);
      sample.lon = parseNumber(attributes.lon);
    }
  }

  function closeDocument(): void {
    content.title ??= documentName;
    if (hasRoute && content.samples.length === 0) {
      throw new ActivityFileError('no_timestamps', 'file has an rte element and no trkpt element');
    }
  }

  function readMetadata(name: string, text: string, parentName: string | undefined): void {
    if (name === 'name' && parentName === 'trk') content.title ??= text;
    if (name === 'name' && (parentName === 'metadata' || parentName === 'gpx')) documentName = text;
    if (name === 'type' && parentName === 'trk') content.sportName ??= text;
    if (name === 'stepcount') content.stepCount = parseNumber(text);
  }

  function closeElement(name: string, text: string, parentName: string | undefined): void {
    if (name === 'trkpt') sample = null;
    if (name === 'gpx') closeDocument();
    if (text === '') return;
    if (sample) readSampleElement(content, sample, name, text);
    else readMetadata(name, text, parentName);
  }

  return { openElement, closeElement };
}
