import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Illustration } from "@/components/ui/Illustration";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { APP_VERSION } from "@/config/appVersion";
import { SPACING } from "@/constants/layout";
import { DISCLAIMER } from "@/domain/carePlan";
import type { RootScreenProps } from "@/navigation/paramLists";

export function AboutScreen({ navigation }: RootScreenProps<"About">): ReactElement {
  return (
    <ScrollScreen header={<NavigationHeader title="About" />}>
      <View style={styles.brand}>
        <Illustration name="logo" size={132} />
        <AppText variant="title" role="heading">
          Trefoil
        </AppText>
        <AppText color="textSecondary" isCentered>
          Plant health, three leaves at a time
        </AppText>
        <AppText variant="caption" color="textSecondary">
          Version {APP_VERSION}
        </AppText>
      </View>
      <SectionHeading title="Disclaimer" />
      <Card>
        <AppText>{DISCLAIMER}</AppText>
      </Card>
      <ListGroup>
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy"
          subtitle="What leaves your phone, and when"
          onPress={() => navigation.navigate("Privacy")}
        />
        <ListRow
          icon="text-outline"
          title="Font licence"
          subtitle="Inter, SIL Open Font License"
          onPress={() => navigation.navigate("FontLicense")}
        />
        <ListRow
          icon="map-outline"
          title="Town names"
          subtitle="Adapted from GeoNames (geonames.org), CC BY 4.0"
        />
      </ListGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: SPACING.xs, paddingBottom: SPACING.md },
});
