import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

/** Returns the URI of a new temporary JPEG that is upright and has no EXIF data. */
export type CompressPhoto = (sourceUri: string) => Promise<string>;

const MAX_EDGE_PIXELS = 1280;
const JPEG_QUALITY = 0.8;

export const compressExpoPhoto: CompressPhoto = async (sourceUri) => {
  const context = ImageManipulator.manipulate(sourceUri);
  const images = [];
  try {
    // The size is read from the decoded image, to which the EXIF orientation has been applied.
    let image = await context.renderAsync();
    images.push(image);
    const { width, height } = image;
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
      image = await context.renderAsync();
      images.push(image);
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    // A decoded photo holds about 50 MB of native memory until it is released.
    for (const sharedObject of [context, ...images]) sharedObject.release();
  }
};
