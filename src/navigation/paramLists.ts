import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { LeafIndex } from "@/domain/checkResult";
import type { CareNote } from "@/domain/records";
import type { GardenRequest } from "@/hooks/garden/useGardenView";
import type { PlantFormParams } from "@/hooks/garden/usePlantForm";

export type TabParamList = {
  Garden: GardenRequest | undefined;
  Signals: undefined;
  Settings: undefined;
};

export type PlantTabParamList = {
  Journal: undefined;
  CarePlan: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  PlantForm: PlantFormParams | undefined;

  /** `savedCheckId` is set when a check has just been saved, and the Journal can show an offer. */
  PlantDetail: { plantId: string; savedCheckId?: string; screen?: keyof PlantTabParamList };
  /** `careNote` is the version that an edit starts from. */
  CareNoteForm: { plantId: string; careNote?: CareNote };
  CheckDetail: { checkId: string };
  CheckNoteForm: { checkId: string };
  PhotoViewer: { checkId: string; leafIndex: LeafIndex };

  /** If the plant has a draft, offers to resume or discard it, unless `isResuming`. */
  Check: { plantId: string; isResuming?: boolean };
  /** Shows the stored round, from its first pending plant. */
  Round: undefined;

  RecoveryCode: undefined;
  Backup: undefined;
  OpenBackup: undefined;
  RestoreJournal: undefined;
  About: undefined;
  FontLicense: undefined;
  Privacy: undefined;
  SignalsArea: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
