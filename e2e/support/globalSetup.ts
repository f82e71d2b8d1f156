import { writeCameraVideo } from "./cameraVideo";
import { buildPreview } from "./preview";

export default async function setUpPreview(): Promise<void> {
  if (process.env.SKIP_BUILD) return;
  await buildPreview();
  await writeCameraVideo();
}
