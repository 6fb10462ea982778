import { PROVINCE_FACTS } from "@wrs/rules/provinces";
import { useState, type ComponentProps, type ReactElement } from "react";
import { View } from "react-native";
import { ActionButton } from "@/components/common/ActionButton";
import { Choices } from "@/components/common/Choices";
import { Labelled } from "@/components/common/Labelled";
import { Sheet } from "@/components/common/Sheet";
import { ToggleRow } from "@/components/common/ToggleRow";
import { useProvince } from "@/hooks/use-province";
import { layout } from "@/styles/layout";
import {
  BAND_OPTIONS,
  describeNarrowing,
  SCORE_OPTIONS,
  STYLE_OPTIONS,
  type Narrowing,
} from "./narrowing";
import { RegionEntry } from "./RegionEntry";

function TitledChoices<T>(props: ComponentProps<typeof Choices<T>>): ReactElement {
  return (
    <Labelled label={props.label}>
      <Choices {...props} />
    </Labelled>
  );
}

interface Props {
  value: Narrowing;
  onChange: (value: Narrowing) => void;
}

export function SearchFilters({ value, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const province = PROVINCE_FACTS[useProvince()].name;
  const used = describeNarrowing(value).length;
  const change = (part: Narrowing): void => onChange({ ...value, ...part });
  const footer = (
    <>
      <ActionButton mode="text" disabled={used === 0} onPress={() => onChange({})}>
        Clear all
      </ActionButton>
      <ActionButton style={layout.fill} onPress={() => setOpen(false)}>
        Show wines
      </ActionButton>
    </>
  );
  return (
    <>
      <ActionButton
        mode={used ? "contained-tonal" : "outlined"}
        icon="tune-variant"
        onPress={() => setOpen(true)}
      >
        {used ? `Filters (${used})` : "Filters"}
      </ActionButton>
      <Sheet title="Filters" open={open} onClose={() => setOpen(false)} footer={footer}>
        <RegionEntry value={value.region ?? ""} onChange={(region) => change({ region })} />
        <TitledChoices
          label="Style"
          options={STYLE_OPTIONS}
          value={value.style}
          onChange={(style) => change({ style })}
        />
        <TitledChoices
          label="Price"
          options={BAND_OPTIONS}
          value={value.band}
          onChange={(band) => change({ band })}
        />
        <TitledChoices
          label="Score"
          options={SCORE_OPTIONS}
          value={value.minScore}
          onChange={(minScore) => change({ minScore })}
        />
        <View>
          <ToggleRow
            title="On sale"
            value={value.onSale ?? false}
            onChange={(onSale) => change({ onSale })}
          />
          <ToggleRow
            title={`In stock in ${province}`}
            value={value.inStock ?? false}
            onChange={(inStock) => change({ inStock })}
          />
        </View>
      </Sheet>
    </>
  );
}
