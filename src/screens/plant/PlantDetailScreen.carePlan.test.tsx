import { screen } from "@testing-library/react-native";

import { Severity } from "@/domain/severity";
import type { NewCheck } from "@/services/database/checkRepository";
import { createCheck, createPlant } from "@test/factories";
import { createPhone, pressControl, renderApp } from "@test/renderApp";

const { Healthy, Critical } = Severity;

/** An earlier check has the symptom Holes. */
async function openCarePlan(latestCheck: Partial<NewCheck>) {
  const phone = await createPhone();
  const plantId = await createPlant(phone.services);
  await createCheck(phone.services, plantId, { checkedAt: 1000, symptoms: ["holes"] });
  await createCheck(phone.services, plantId, latestCheck);
  await renderApp(phone);
  await pressControl(/^Basil/);
  await pressControl("Care plan", "tab");
  await screen.findByText("No notes yet");
}

function listSymptomButtons() {
  return screen.queryAllByRole("button", { name: /common causes/ });
}

test("it lists the symptoms of the latest check only", async () => {
  await openCarePlan({ leaves: [Critical, Healthy, Healthy], symptoms: ["webbing"] });

  expect(listSymptomButtons()).toEqual([
    screen.getByRole("button", { name: "Webbing, 3 common causes, and first steps" }),
  ]);
});

test("an unhealthy check without symptoms offers all eight", async () => {
  await openCarePlan({ leaves: [Critical, Healthy, Healthy] });

  expect(listSymptomButtons()).toHaveLength(8);
});

test("a Healthy check offers no symptoms", async () => {
  await openCarePlan({ leaves: [Healthy, Healthy, Healthy] });

  expect(listSymptomButtons()).toHaveLength(0);
});
