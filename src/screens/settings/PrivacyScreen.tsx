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
          "They stay on this phone unless Back up exact locations is on. Only you can turn it on, and it then covers every check here. Turning it off removes them all from the server, and turns it off on your other phones.",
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
      {
        icon: "archive",
        title: "A backup file, when you make one",
        subtitle:
          "It holds your journal, photos and exact locations, but not your recovery code. It has no password, and goes only where you send it.",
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
        subtitle: "They are kept apart from your journal, and can't be taken back or erased.",
      },
      {
        icon: "people-circle",
        title: "A mark for each Treat or Critical signal, for a week",
        subtitle:
          "Your garden gets one of 32 marks in each area, so that an alert counts gardens and not repeated checks.",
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
          "They can read your journal, and see your internet address and the areas that you look up. They can also tell exactly which signals are yours.",
      },
      {
        icon: "people",
        title: "Other gardeners",
        subtitle:
          "They see counts for an area, never a name. Where few people share, the counts can be all yours, and a neighbour who subtracts their own can tell what you reported.",
      },
      {
        icon: "code-slash",
        title: "Someone with their own software",
        subtitle:
          "They can read counts under 3, see each signal arrive, and tell that a week's Treat and Critical signals probably came from one garden.",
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
          "A backup of your phone, such as iCloud's, may include your photos and exact locations, and so does a direct transfer to a new phone. Your phone's settings decide that.",
      },
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <ScrollScreen header={<NavigationHeader title="Privacy" />}>
      <AppText>
        Trefoil has no account, no ads and no tracking. It never asks for your name, and it talks to
        its own server only. On Android, your phone finds its position through Google Play services.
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
