import type { ReactElement } from "react";

import type { Severity } from "@/domain/severity";
import { usePhotoUri } from "@/hooks/device/usePhotoUri";

import { Illustration, LeafDiagram } from "./Illustration";
import { Photo } from "./Photo";

interface ThumbnailProps {
  path: string | null;
  /** Selects the leaf diagram shown in place of a missing photo. Null shows the logo. */
  severity: Severity | null;
  size: number;
}

export function Thumbnail({ path, severity, size }: ThumbnailProps): ReactElement {
  const uri = usePhotoUri(path);
  const placeholder =
    severity === null ? (
      <Illustration name="logo" size={size * 0.72} />
    ) : (
      <LeafDiagram severity={severity} height={size * 0.72} />
    );
  return (
    <Photo
      uri={uri}
      placeholder={placeholder}
      style={{ width: size, height: size, borderRadius: size * 0.22 }}
    />
  );
}
