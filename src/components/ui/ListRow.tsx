import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/ThemeContext";
import { useFontScale } from "@/hooks/ui/useFontScale";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Touchable } from "./Touchable";

/** The accessory wraps below the text if it would leave the text less width than this. */
const MIN_TEXT_WIDTH = 130;

interface ListRowProps {
  /** An element replaces the icon's tile. */
  icon: IconName | ReactElement;
  title: string;
  subtitle?: string;
  /** The current value of a row that opens a choice. */
  value?: string;
  isError?: boolean;
  /** A control at the end of a row that has no `onPress`. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  icon,
  title,
  subtitle,
  value,
  isError,
  accessory,
  onPress,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const flexBasis = MIN_TEXT_WIDTH * useFontScale();
  const content = (
    <>
      {typeof icon === "string" ? <IconTile name={icon} isError={isError} /> : icon}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis }]}>
          <AppText variant="label">{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {value}
          </AppText>
        )}
        {accessory}
      </View>
    </>
  );
  if (onPress === undefined) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(", ")}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" color={colors.textSecondary} size={18} />
    </Touchable>
  );
}

/** A card of rows with a divider between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const backgroundColor = useTheme().colors.border;
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.divider, { backgroundColor }]} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0, paddingHorizontal: 14 },
  divider: { height: 1 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 60,
    paddingVertical: 10,
  },
  body: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  text: { flexGrow: 1, flexShrink: 1, gap: 1 },
});
