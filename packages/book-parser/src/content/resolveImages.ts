import { imageMeta } from 'image-meta';
import type { BookContent, BookImage, ImageBlock } from '../bookContent';
import { decodeDataUrl, isDataUrl } from '../encoding/dataUrl';
import type { ImportTask } from '../importTask';
import type { BookDraft } from './bookDraft';

interface MeasuredImage {
  image: BookImage;
  width: number;
  height: number;
}

const DISPLAYABLE_TYPES = new Set(['jpg', 'png', 'gif', 'webp', 'bmp', 'svg']);

function measureImage(bytes: Uint8Array, baseName: string): MeasuredImage | undefined {
  try {
    const { type = '', width, height } = imageMeta(bytes);
    if (!DISPLAYABLE_TYPES.has(type) || !width || !height) return undefined;
    return { image: { name: `${baseName}.${type}`, bytes }, width, height };
  } catch {
    // image-meta throws for bytes that are no image. The rest of the book is still readable.
    return undefined;
  }
}

async function loadImage(
  draft: BookDraft,
  imageKey: string,
  baseName: string,
  task: ImportTask,
): Promise<MeasuredImage | undefined> {
  const bytes = await (isDataUrl(imageKey) ? decodeDataUrl(imageKey, task) : draft.readImage?.(imageKey));
  return bytes && measureImage(bytes, baseName);
}

export async function loadCover(draft: BookDraft, task: ImportTask): Promise<BookContent['cover']> {
  for (const imageKey of draft.coverImageKeys) {
    const cover = await loadImage(draft, imageKey, 'cover', task);
    if (cover) return cover.image;
  }
  return null;
}

/** Replaces each image's placeholder with an image block. A damaged image remains a separator. */
export async function resolveImages(draft: BookDraft, task: ImportTask): Promise<BookImage[]> {
  const { blocks } = draft.builder;
  const imagesByKey = new Map<string, MeasuredImage | undefined>();
  for (const { blockIndex, imageKey, description } of draft.images) {
    if (!imagesByKey.has(imageKey)) {
      imagesByKey.set(imageKey, await loadImage(draft, imageKey, String(imagesByKey.size), task));
    }
    await task.yieldIfDue();
    const measuredImage = imagesByKey.get(imageKey);
    const placeholder = blocks[blockIndex];
    if (!measuredImage || !placeholder) continue;
    const { image, width, height } = measuredImage;
    const block: ImageBlock = { ...placeholder, type: 'image', imageName: image.name, width, height };
    if (description !== '') block.description = description;
    blocks[blockIndex] = block;
  }
  return [...imagesByKey.values()].flatMap((measuredImage) => measuredImage?.image ?? []);
}
