import type { ReactElement, ReactNode } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import type { IconName } from "@/components/ui/Icon";
import { LeafEmblem } from "@/components/ui/LeafEmblem";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { useIsCompact } from "@/hooks/ui/useIsCompact";

interface PromptLayoutProps {
  header: ReactElement;
  icon: IconName;
  title: string;
  message: string;
  /** Secondary actions, which scroll with the message. */
  inlineActions?: ReactNode;
  /** The buttons, at the bottom of the screen. */
  children: ReactNode;
}

/** A full-screen question or explanation inside the check. */
export function PromptLayout({
  header,
  icon,
  title,
  message,
  inlineActions,
  children,
}: PromptLayoutProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <ScrollScreen header={header} footer={children}>
      <EmptyState
        illustration={<LeafEmblem icon={icon} size={isCompact ? 60 : 190} />}
        title={title}
        message={message}
      >
        {inlineActions}
      </EmptyState>
    </ScrollScreen>
  );
}
