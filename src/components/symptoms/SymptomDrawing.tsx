import type { ReactElement } from "react";

import { LeafDrawing } from "@/components/ui/Illustration";
import type { Symptom } from "@/domain/symptoms";

import coating from "../../../assets/illustrations/symptom-coating.svg";
import edges from "../../../assets/illustrations/symptom-edges.svg";
import holes from "../../../assets/illustrations/symptom-holes.svg";
import insects from "../../../assets/illustrations/symptom-insects.svg";
import spots from "../../../assets/illustrations/symptom-spots.svg";
import webbing from "../../../assets/illustrations/symptom-webbing.svg";
import wilting from "../../../assets/illustrations/symptom-wilting.svg";
import yellowing from "../../../assets/illustrations/symptom-yellowing.svg";

const DRAWINGS: Record<Symptom, string> = {
  spots,
  yellowing,
  coating,
  edges,
  holes,
  insects,
  webbing,
  wilting,
};

interface SymptomDrawingProps {
  symptom: Symptom;
  /** The height. The drawing is narrower than that. */
  size: number;
}

export function SymptomDrawing({ symptom, size }: SymptomDrawingProps): ReactElement {
  return <LeafDrawing markup={DRAWINGS[symptom]} height={size} />;
}
