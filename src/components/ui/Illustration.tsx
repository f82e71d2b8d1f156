import { memo, useId, type ReactElement } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";

import { Severity } from "@/domain/severity";

import emptyGarden from "../../../assets/illustrations/empty-garden.svg";
import leafCritical from "../../../assets/illustrations/leaf-critical.svg";
import leafHealthy from "../../../assets/illustrations/leaf-healthy.svg";
import leafTreat from "../../../assets/illustrations/leaf-treat.svg";
import leafWatch from "../../../assets/illustrations/leaf-watch.svg";
import logo from "../../../assets/illustrations/logo.svg";

const ILLUSTRATIONS = { emptyGarden, logo };

const LEAF_DIAGRAMS: Record<Severity, string> = {
  [Severity.Healthy]: leafHealthy,
  [Severity.Watch]: leafWatch,
  [Severity.Treat]: leafTreat,
  [Severity.Critical]: leafCritical,
};
const LEAF_ASPECT_RATIO = 100 / 136;

interface DrawingProps {
  markup: string;
  width: number;
  height: number;
}

const Drawing = memo(function Drawing({ markup, width, height }: DrawingProps): ReactElement {
  // Clip path ids must be unique among all mounted copies of a drawing.
  const instanceId = useId();
  const xml = markup.replace(/(?:id="|url\(#)\w+/g, `$&${instanceId}`);
  return (
    <View aria-hidden>
      <SvgXml xml={xml} width={width} height={height} />
    </View>
  );
});

interface IllustrationProps {
  name: keyof typeof ILLUSTRATIONS;
  size: number;
}

export function Illustration({ name, size }: IllustrationProps): ReactElement {
  return <Drawing markup={ILLUSTRATIONS[name]} width={size} height={size} />;
}

/** `markup` has the aspect ratio of the leaf diagrams. */
export function LeafDrawing({ markup, height }: Omit<DrawingProps, "width">): ReactElement {
  return <Drawing markup={markup} width={height * LEAF_ASPECT_RATIO} height={height} />;
}

interface LeafDiagramProps {
  severity: Severity;
  height: number;
}

export function LeafDiagram({ severity, height }: LeafDiagramProps): ReactElement {
  return <LeafDrawing markup={LEAF_DIAGRAMS[severity]} height={height} />;
}
