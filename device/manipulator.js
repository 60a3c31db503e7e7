import { ImageManipulator } from 'expo-image-manipulator';

/**
 * Runs `job` on an upright image of `source` (a URI or an image), decoded no larger than `limit`
 * and changed by `edit`. Native memory is let go whatever happens.
 */
export async function withImage(source, { limit, edit }, job) {
  const bounds = limit && { maxWidth: limit.width, maxHeight: limit.height };
  const context = ImageManipulator.manipulate(source, bounds);
  let image;
  try {
    edit?.(context);
    image = await context.renderAsync();
    return await job(image);
  } finally {
    image?.release();
    context.release();
  }
}
