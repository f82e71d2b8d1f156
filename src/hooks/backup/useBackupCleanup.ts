import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";

/** Deletes the temporary files of the previous launch, which can be as large as all the photos. */
export function useBackupCleanup(): void {
  const { backupFiles, reportError } = useServices();
  useEffect(() => {
    backupFiles.deleteFiles().catch((error) => reportError("deleteBackupFiles", error));
  }, [backupFiles, reportError]);
}
