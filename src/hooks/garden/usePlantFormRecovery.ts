import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { recoverPlantForm } from "@/services/garden/coverPhotoPicker";

/** Reopens the plant form that the system ended behind the photo picker. The form needs the garden. */
export function usePlantFormRecovery(isGardenLoaded: boolean): void {
  const services = useServices();
  const navigation = useNavigation();
  const { mutate, isIdle } = useMutation({
    mutationKey: ["recoverPlantForm"],
    mutationFn: recoverPlantForm,
    onSuccess: (params) => {
      if (params) navigation.navigate("PlantForm", params);
    },
  });
  useEffect(() => {
    if (isGardenLoaded && isIdle) mutate(services);
  }, [isGardenLoaded, isIdle, mutate, services]);
}
