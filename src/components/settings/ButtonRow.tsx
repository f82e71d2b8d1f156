import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { SPACING } from "@/constants/layout";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

interface ButtonRowProps extends Omit<ComponentProps<typeof ListRow>, "accessory" | "onPress"> {
  button: ComponentProps<typeof Button>;
}

/** A list row with a button beside it, or below it in a compact window. */
export function ButtonRow({ button, ...rowProps }: ButtonRowProps): ReactElement {
  const isCompact = useIsCompact();
  if (!isCompact) return <ListRow {...rowProps} accessory={<Button size="small" {...button} />} />;
  return (
    <View style={styles.stack}>
      <ListRow {...rowProps} />
      <Button size="small" {...button} />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { paddingBottom: SPACING.md } });
