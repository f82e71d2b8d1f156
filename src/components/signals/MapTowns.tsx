import type { ReactElement } from "react";
import { Path, Text, type TextProps } from "react-native-svg";

import { FONT_FAMILIES } from "@/constants/typography";
import { useTheme } from "@/contexts/ThemeContext";
import { createAnchorBox, type MapLabel } from "@/domain/mapLabels";
import type { MapLayout } from "@/domain/mapLayout";
import { getRectangleCenter } from "@/domain/rectangles";
import { createCirclePath } from "@/domain/shapePaths";

/** From the middle of Inter's capitals to its baseline, in em. */
const BASELINE_OFFSET = 0.36;

function TownName({ label, fontSize }: { label: MapLabel; fontSize: number }): ReactElement {
  const { colors } = useTheme();
  const { x, y } = getRectangleCenter(label.box);
  const textProps: TextProps = {
    x,
    y: y + BASELINE_OFFSET * fontSize,
    fontFamily: label.isLeading ? FONT_FAMILIES.semibold : FONT_FAMILIES.medium,
    fontSize,
    textAnchor: "middle",
  };
  // react-native-svg has no paint-order, so the halo is a copy beneath the name.
  return (
    <>
      <Text
        {...textProps}
        stroke={colors.mapLand}
        strokeWidth={3}
        strokeLinejoin="round"
        fill="none"
      >
        {label.text}
      </Text>
      <Text {...textProps} fill={label.isLeading ? colors.text : colors.textSecondary}>
        {label.text}
      </Text>
    </>
  );
}

interface MapTownsProps {
  layout: MapLayout;
  fontSize: number;
}

export function MapTowns({ layout: { labels, townDots }, fontSize }: MapTownsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {labels.map((label, index) => (
        <TownName key={index} label={label} fontSize={fontSize} />
      ))}
      <Path
        d={townDots.map((dot) => createCirclePath(createAnchorBox(dot))).join("")}
        fill={colors.text}
        stroke={colors.mapLand}
      />
    </>
  );
}
