import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { SPACING } from "@/constants/layout";

type Action = Pick<ComponentProps<typeof Button>, "label" | "onPress" | "isLoading">;

interface NoticeCardProps {
  icon: IconName;
  isError?: boolean;
  title: string;
  message: string;
  mainAction: Action;
  otherAction?: Action;
}

export function NoticeCard(props: NoticeCardProps): ReactElement {
  const { icon, isError, title, message, mainAction, otherAction } = props;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile name={icon} isError={isError} />
        <AppText variant="label" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {message}
      </AppText>
      <View style={styles.actions}>
        <Button variant="secondary" size="small" style={styles.button} {...mainAction} />
        {otherAction && (
          <Button variant="text" size="small" style={styles.button} {...otherAction} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 14 },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginTop: SPACING.xs },
  button: { flexGrow: 1, maxWidth: "100%" },
});
