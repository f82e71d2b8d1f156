import type { ReactElement } from "react";

import { ScreenIntro } from "@/components/settings/ScreenIntro";
import { EmptyState } from "@/components/ui/EmptyState";
import { LeafEmblem } from "@/components/ui/LeafEmblem";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { useToday } from "@/contexts/TodayContext";
import type { BackupRefusal } from "@/domain/backup";
import { formatBackupRefusal } from "@/domain/backupMessages";
import { formatDayAndTime } from "@/domain/dates";
import { listAdditions, listOmissions } from "@/domain/importMessages";
import type { ImportSummary } from "@/domain/importPlan";
import type { Timestamp } from "@/domain/records";
import { Severity } from "@/domain/severity";
import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { ImportFacts } from "./ImportFacts";

export function ImportIntro(): ReactElement {
  return (
    <>
      <ScreenIntro
        icon="folder-open"
        text="Choose a file that Trefoil made on this phone or another. Its name starts with “Trefoil backup”."
      />
      <ListGroup>
        <ListRow
          icon="images-outline"
          title="Brings the photos too"
          subtitle="Also for a journal that came by recovery code"
        />
        <ListRow
          icon="add-circle-outline"
          title="Adds to what is here"
          subtitle="Nothing is deleted, or added twice"
        />
        <ListRow
          icon="eye-outline"
          title="Shows you first"
          subtitle="Nothing changes until you agree"
        />
      </ListGroup>
    </>
  );
}

interface ImportPreviewProps {
  createdAt: Timestamp;
  summary: ImportSummary;
}

export function ImportPreview({ createdAt, summary }: ImportPreviewProps): ReactElement {
  const additions = listAdditions(summary);
  const title = additions.length > 0 ? "Ready to add" : "Nothing new to add";
  const text = `This backup is from ${formatDayAndTime(createdAt, useToday())}.`;
  useAnnouncement(`${title}. ${text}`);
  return (
    <>
      <ScreenIntro icon="archive" title={title} text={text} />
      <ImportFacts title="Will be added" facts={additions} />
      <ImportFacts title="Left out" facts={listOmissions(summary)} />
    </>
  );
}

const ADDED_INTRO = {
  icon: "checkmark-circle",
  title: "Backup added",
  text: "It's in your garden now. Plants, checks and notes sync as usual.",
} as const;

/** The preview's photos proved damaged, or sync brought its records meanwhile. */
const UNCHANGED_INTRO = {
  icon: "archive",
  title: "Nothing was added",
  text: "Your journal hasn't changed.",
} as const;

export function ImportResult({ summary }: { summary: ImportSummary }): ReactElement {
  const additions = listAdditions(summary);
  const intro = additions.length > 0 ? ADDED_INTRO : UNCHANGED_INTRO;
  useAnnouncement(intro.title);
  return (
    <>
      <ScreenIntro {...intro} />
      <ImportFacts title="Added" facts={additions} />
      <ImportFacts title="Left out" facts={listOmissions(summary)} />
    </>
  );
}

export function ImportRefusal({ refusal }: { refusal: BackupRefusal }): ReactElement {
  const { title, message } = formatBackupRefusal(refusal);
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState
      illustration={<LeafEmblem icon="alert-circle" severity={Severity.Watch} />}
      title={title}
      message={`${message} Your journal hasn't changed.`}
    />
  );
}
