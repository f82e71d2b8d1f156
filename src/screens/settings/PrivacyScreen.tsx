import { Fragment, type ComponentProps, type ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { ListGroup, ListRow } from "@/components/ui/ListRow";
import { NavigationHeader } from "@/components/ui/NavigationHeader";
import { ScrollScreen } from "@/components/ui/ScrollScreen";
import { SectionHeading } from "@/components/ui/SectionHeading";

interface FactSection {
  title: string;
  facts: ComponentProps<typeof ListRow>[];
}

/** States the same facts as docs/privacy.md. Change both together. */
const SECTIONS: FactSection[] = [
  {
    title: "What leaves your phone",
    facts: [
      {
        icon: "book",
        title: "Your journal, as a backup",
        subtitle:
          "Plants, checks and notes go to the Trefoil server whenever you are online, with all that you typed in them. A random code marks them as yours.",
      },
      {
        icon: "location",
        title: "Exact locations, only if you choose",
        subtitle:
          "They stay on this phone unless Back up exact locations is on. Restoring a journal that has them turns it on. Turning it off removes them from the server.",
      },
      {
        icon: "radio",
        title: "Signals, only if you choose",
        subtitle:
          "With sharing on, a check sends its area of up to 5 km, its status, the day and a random number.",
      },
      {
        icon: "map",
        title: "A wide area, when you open Signals",
        subtitle:
          "Trefoil asks about a block of up to 40 by 20 km and the blocks around it, also for an area that you type.",
      },
      {
        icon: "image",
        title: "Never your photos",
        subtitle: "Trefoil uploads none. A report that you share yourself can include them.",
      },
    ],
  },
  {
    title: "What the server keeps",
    facts: [
      {
        icon: "server",
        title: "Your journal, until you erase it",
        subtitle:
          "A deleted entry loses its text and location there, and keeps its dates and ratings. Erase all data removes the whole journal, though older backups of the server may still hold it.",
      },
      {
        icon: "hourglass",
        title: "Signals, for 30 days",
        subtitle: "They are stored with no link to you, so they can't be taken back.",
      },
      {
        icon: "speedometer",
        title: "Two counters against abuse",
        subtitle:
          "How many signals your phone sent today, and how many phones joined from your network this hour.",
      },
    ],
  },
  {
    title: "What others can still learn",
    facts: [
      {
        icon: "construct",
        title: "Whoever runs the server",
        subtitle:
          "They can read your journal, and see your internet address and the areas that you look up. By comparing days and statuses, they could work out which signals are yours.",
      },
      {
        icon: "people",
        title: "Other gardeners",
        subtitle:
          "Trefoil hides counts under 3, but someone with their own software can read them and watch them change. Where few people live, they might guess who checked.",
      },
      {
        icon: "key",
        title: "Anyone with your recovery code",
        subtitle: "They can read, change and erase your journal. Keep the code to yourself.",
      },
      {
        icon: "cloud-upload",
        title: "Your phone's own backup",
        subtitle:
          "A backup of your phone, such as iCloud's, may include your photos and exact locations. Your phone's settings decide that.",
      },
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <ScrollScreen header={<NavigationHeader title="Privacy" />}>
      <AppText>
        Trefoil has no account, no ads and no tracking. It never asks for your name, and it talks to
        its own server only.
      </AppText>
      {SECTIONS.map(({ title, facts }) => (
        <Fragment key={title}>
          <SectionHeading title={title} />
          <ListGroup>
            {facts.map((fact) => (
              <ListRow key={fact.title} {...fact} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </ScrollScreen>
  );
}
