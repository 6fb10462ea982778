import type { Province } from "@wrs/schemas/province";
import { usePhoneState } from "@/store/store";

export function useProvince(): Province {
  return usePhoneState((state) => state.preferences.province);
}
