import type { IconName } from "@/components/ui/Icon";
import type { ArchiveReason } from "@/domain/records";

export const ARCHIVE_ICONS: Record<ArchiveReason, IconName> = {
  died: "heart-dislike-outline",
  harvested: "basket-outline",
  removed: "exit-outline",
};
