import { ORPCError } from '@orpc/server';
import { MAX_PHOTO_PIXEL_COUNT, type MediaSize } from '@streetglow/api/contracts/media';
import sharp, { type ResizeOptions } from 'sharp';

export type EncodedPhoto = Record<MediaSize, Buffer>;

/** The first bytes of JPEG, PNG and WebP, in hex. They are checked first, so that no other decoder reads an upload. */
const SIGNATURE_PATTERN = /^(?:ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTE_COUNT = 12;
const JPEG_QUALITY = 82;

/** Returns upright JPEGs without metadata. */
export async function encodePhoto(bytes: Buffer): Promise<EncodedPhoto> {
  if (!SIGNATURE_PATTERN.test(bytes.toString('hex', 0, SIGNATURE_BYTE_COUNT))) rejectPhoto();

  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(rejectPhoto);
  if (width * height > MAX_PHOTO_PIXEL_COUNT) {
    throw new ORPCError('PAYLOAD_TOO_LARGE', {
      message: `photo must have at most ${MAX_PHOTO_PIXEL_COUNT} pixels, received ${width} x ${height}`,
    });
  }

  const full = await encodeJpeg(bytes, { width: 2048, height: 2048, fit: 'inside' }).catch(rejectPhoto);
  return {
    full,
    medium: await encodeJpeg(full, { width: 1200, height: 1200, fit: 'inside' }),
    thumbnail: await encodeJpeg(full, { width: 320, height: 320, fit: 'cover' }),
  };
}

function encodeJpeg(bytes: Buffer, resizeOptions: ResizeOptions): Promise<Buffer> {
  return sharp(bytes)
    .autoOrient()
    .resize({ ...resizeOptions, withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

function rejectPhoto(cause?: unknown): never {
  throw new ORPCError('UNSUPPORTED_MEDIA_TYPE', { message: 'body must be a complete JPEG, PNG or WebP image', cause });
}
