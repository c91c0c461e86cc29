import { getLongerSide } from '../placement.rules';
import type { ScaleObject } from '../universe-scale.types';

/** Powers of ten around the zoom: the visible sizes, plus a margin in which an image loads before it appears. */
const NEARBY_RANGE = { below: 3.2, above: 1.6 };

type ImagesByAsset<Image> = Partial<Record<string, Image>>;

export function listNearbyAssets(objects: readonly ScaleObject[], zoom: number): string[] {
  return objects
    .filter(({ box }) => {
      const exponent = Math.log10(getLongerSide(box));
      return exponent > zoom - NEARBY_RANGE.below && exponent < zoom + NEARBY_RANGE.above;
    })
    .map(({ imageAsset }) => imageAsset);
}

/** Holds the images of the assets that were last passed to `retainAssets`, and no others. */
export class ImageCache<Image> {
  private retainedAssets = new Set<string>();
  private readonly loadingAssets = new Set<string>();
  private readonly images = new Map<string, Image>();

  constructor(
    private readonly loadImage: (asset: string) => Promise<Image | null>,
    private readonly onChange: (images: ImagesByAsset<Image>, evictedImages: Image[]) => void,
  ) {}

  /** An asset that fails to load is tried again on the next call. */
  retainAssets(assets: readonly string[]): void {
    this.retainedAssets = new Set(assets);
    this.publishRetainedImages();
    for (const asset of this.retainedAssets) {
      if (!this.images.has(asset) && !this.loadingAssets.has(asset)) void this.loadAsset(asset);
    }
  }

  private async loadAsset(asset: string): Promise<void> {
    this.loadingAssets.add(asset);
    const image = await this.loadImage(asset).catch(() => null);
    this.loadingAssets.delete(asset);
    if (image === null) return;
    this.images.set(asset, image);
    this.publishRetainedImages();
  }

  private publishRetainedImages(): void {
    const evictedEntries = [...this.images].filter(([asset]) => !this.retainedAssets.has(asset));
    for (const [asset] of evictedEntries) this.images.delete(asset);
    this.onChange(
      Object.fromEntries(this.images),
      evictedEntries.map(([, image]) => image),
    );
  }
}
