import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import { PROVINCES, type Province } from "@wrs/schemas/province";
import type { ReactElement } from "react";
import { Choices } from "@/components/common/Choices";

const OPTIONS = PROVINCES.map((value) => ({ value, label: PROVINCE_FACTS[value].name }));

interface Props {
  value: Province | null;
  onChange: (province: Province) => void;
}

export function ProvinceChoices({ value, onChange }: Props): ReactElement {
  return (
    <Choices<Province | null>
      label="Province or territory"
      options={OPTIONS}
      value={value}
      onChange={(province) => province && onChange(province)}
    />
  );
}
