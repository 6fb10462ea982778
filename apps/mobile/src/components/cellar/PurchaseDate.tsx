import { dayOfLocalDate, localDateOfDay } from "@wrs/rules/cellar/picked-day";
import { formatDay } from "@wrs/rules/days";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { DatePickerModal, en, registerTranslation } from "react-native-paper-dates";
import { ActionButton } from "@/components/common/ActionButton";
import { IconAction } from "@/components/common/IconAction";
import { layout } from "@/styles/layout";

const LOCALE = "en-CA";
registerTranslation(LOCALE, en);

interface Props {
  value: string | null;
  onChange: (day: string | null) => void;
}

export function PurchaseDate({ value: day, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <View style={layout.wrap}>
      <ActionButton mode="outlined" icon="calendar-blank" onPress={() => setOpen(true)}>
        {day ? formatDay(day) : "Choose a date"}
      </ActionButton>
      {day && <IconAction icon="close" label="Clear the date" onPress={() => onChange(null)} />}
      {open && (
        <DatePickerModal
          visible
          mode="single"
          locale={LOCALE}
          label="Purchase date"
          saveLabel="Use this date"
          startYear={1950}
          endYear={new Date().getFullYear()}
          validRange={{ endDate: new Date() }}
          date={day ? localDateOfDay(day) : new Date()}
          onDismiss={() => setOpen(false)}
          onConfirm={({ date }) => {
            setOpen(false);
            if (date) onChange(dayOfLocalDate(date));
          }}
        />
      )}
    </View>
  );
}
