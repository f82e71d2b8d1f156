import type { IconName } from "@/components/ui/Icon";
import type { SyncStatus } from "@/domain/records";

interface SyncState {
  label: string;
  description: string;
  icon: IconName;
}

export const SYNC_STATES: Record<SyncStatus, SyncState> = {
  pending: {
    label: "Pending",
    description: "Safe on this phone, waiting to sync",
    icon: "cloud-upload-outline",
  },
  synced: {
    label: "Synced",
    description: "Backed up. Photos stay on this phone",
    icon: "cloud-done-outline",
  },
  failed: {
    label: "Failed",
    description: "Still safe on this phone",
    icon: "alert-circle-outline",
  },
};
