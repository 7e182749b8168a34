import { ActivityFileError } from './activity-file-error.ts';
import { appendSample, type FileContent, type FileSample } from './file-content.ts';
import type { XmlHandler } from './xml-reader.ts';
import { readSampleElement } from './xml-samples.ts';

/** A new lap continues the recording. A new activity, or another track within a lap, follows a pause. */
export function createTcxHandler(content: FileContent): XmlHandler {
  let sample: FileSample | null = null;
  let segmentIndex = 0;
  let lapTrackCount = 0;
  let isInsideActivity = false;

  function openElement(name: string, attributes: Record<string, string>): void {
    if (name === 'activity') {
      isInsideActivity = true;
      segmentIndex += 1;
      content.sportName ??= attributes.Sport ?? null;
    }
    if (name === 'lap') lapTrackCount = 0;
    if (name === 'track') {
      if (lapTrackCount > 0) segmentIndex += 1;
      lapTrackCount += 1;
    }
    if (name === 'trackpoint' && isInsideActivity) sample = appendSample(content, segmentIndex);
    // The schema puts courses after activities.
    if (name === 'course' && content.samples.length === 0) {
      throw new ActivityFileError('planned_route', 'file has a Course element and no activity');
    }
  }

  function readMetadata(name: string, text: string, parentName: string | undefined): void {
    if (name === 'notes' && parentName === 'activity') content.title ??= text;
    if (parentName !== 'lap') return;
    if (name === 'distancemeters') content.deviceDistanceMeters = (content.deviceDistanceMeters ?? 0) + Number(text);
    if (name === 'totaltimeseconds') content.deviceTimerSeconds = (content.deviceTimerSeconds ?? 0) + Number(text);
  }

  function closeElement(name: string, text: string, parentName: string | undefined): void {
    if (name === 'trackpoint') sample = null;
    if (name === 'activity') isInsideActivity = false;
    if (text === '') return;
    if (sample) readSampleElement(content, sample, name, text);
    else readMetadata(name, text, parentName);
  }

  return { openElement, closeElement };
}
