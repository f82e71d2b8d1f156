import { Image } from "expo-image";
import { ImageManipulator, type ImageRef } from "expo-image-manipulator";

import { Severity } from "@/domain/severity";

import { drawLeafPhoto } from "./drawLeafPhoto";
import { drawPlantPhoto } from "./drawPlantPhoto";
import criticalLeafSvg from "../../assets/illustrations/leaf-critical.svg";
import healthyLeafSvg from "../../assets/illustrations/leaf-healthy.svg";
import treatLeafSvg from "../../assets/illustrations/leaf-treat.svg";
import watchLeafSvg from "../../assets/illustrations/leaf-watch.svg";

const VARIATION_COUNT = 5;

const LEAF_SVGS: Record<Severity, string> = {
  [Severity.Healthy]: healthyLeafSvg,
  [Severity.Watch]: watchLeafSvg,
  [Severity.Treat]: treatLeafSvg,
  [Severity.Critical]: criticalLeafSvg,
};

const imagesBySeed = new Map<number, Promise<ImageRef>>();

async function renderImage(svg: string): Promise<ImageRef> {
  const image = await Image.loadAsync(`data:image/svg+xml;base64,${btoa(svg)}`);
  return ImageManipulator.manipulate(image).renderAsync();
}

/** Returns the URI of a new temporary JPEG that shows a leaf of `severity`. */
export async function createLeafPhotoFile(severity: Severity, variation: number): Promise<string> {
  const seed = severity * VARIATION_COUNT + (variation % VARIATION_COUNT);
  const image = imagesBySeed.get(seed) ?? renderImage(drawLeafPhoto(LEAF_SVGS[severity], seed));
  imagesBySeed.set(seed, image);
  return (await (await image).saveAsync({ compress: 0.8 })).uri;
}

/** Returns the URI of a new temporary JPEG that shows a tomato plant. */
export async function createPlantPhotoFile(): Promise<string> {
  const image = await renderImage(drawPlantPhoto(healthyLeafSvg));
  return (await image.saveAsync({ compress: 0.8 })).uri;
}
