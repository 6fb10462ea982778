import type { ReactElement } from "react";
import { Sheet } from "@/components/common/Sheet";
import { ProvinceChoices } from "@/components/onboarding/ProvinceChoices";
import { useProvince } from "@/hooks/use-province";
import { provinceChosen } from "@/store/preferences";
import { usePhoneDispatch } from "@/store/store";

export function ProvinceSheet(sheet: { open: boolean; onClose: () => void }): ReactElement {
  const dispatch = usePhoneDispatch();
  return (
    <Sheet title="Show prices for" {...sheet}>
      <ProvinceChoices
        value={useProvince()}
        onChange={(province) => {
          sheet.onClose();
          dispatch(provinceChosen(province));
        }}
      />
    </Sheet>
  );
}
