import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";

import { addToDate, toLocalDate } from "../../../domain/dates.js";
import { ChipGroup } from "../../components/ChipGroup.jsx";
import { Field } from "../../components/Field.jsx";
import { IconCircle } from "../../components/IconCircle.jsx";
import { ListRow } from "../../components/ListRow.jsx";
import { RowGroup } from "../../components/RowGroup.jsx";
import { TextField } from "../../components/TextField.jsx";
import { useNowMs, useProject } from "../../stores/hooks.js";
import { DraftScreen } from "../drafts/DraftScreen.jsx";
import { DateChip } from "../shared/DateChip.jsx";
import { formatCount, formatNameList } from "../shared/format.js";
import { listAssigneeOptions } from "../shared/member-options.js";
import { SubmitButton } from "../shared/SubmitButton.jsx";
import { AssetPicker } from "./AssetPicker.jsx";

const DUE_DAYS_BY_LABEL = { Today: 0, Tomorrow: 1, "In a week": 7 };

function DueDateField(props) {
  const today = toLocalDate(useNowMs());
  const options = Object.entries(DUE_DAYS_BY_LABEL).map(([label, dayCount]) => ({
    label,
    value: addToDate(today, dayCount, "day"),
  }));
  return (
    <ChipGroup label="Due" options={options} {...props}>
      <DateChip
        title="Due date"
        value={props.value}
        minimumDate={today}
        isSelected={!options.some(({ value }) => value === props.value)}
        onChange={props.onChange}
      />
    </ChipGroup>
  );
}

/** The screen that creates or edits an assignment. */
export function AssignmentForm({ form, title, submitLabel }) {
  const project = useProject();
  const [isPicking, setIsPicking] = useState(false);
  const { assetIds } = form.values;

  if (isPicking)
    return (
      <AssetPicker
        assetIds={assetIds}
        onChange={(ids) => form.setValues({ assetIds: ids })}
        onDone={() => setIsPicking(false)}
      />
    );
  return (
    <DraftScreen
      form={form}
      title={title}
      dock={<SubmitButton submission={form} label={submitLabel} />}
    >
      <TextField label="Title" placeholder="The line or area" {...form.getTextProps("title")} />
      <Field label="Assets" error={form.fieldErrors.assetIds}>
        <RowGroup>
          <ListRow
            leading={<IconCircle icon={MapPin} />}
            title={assetIds.length === 0 ? "Choose assets" : formatCount(assetIds.length, "asset")}
            subtitle={formatNameList(assetIds, (id) => project.assets.get(id)?.code)}
            onPress={() => setIsPicking(true)}
          />
        </RowGroup>
      </Field>
      <ChipGroup
        label="Who"
        options={listAssigneeOptions(project)}
        {...form.getChoiceProps("assigneeId")}
      />
      <DueDateField {...form.getChoiceProps("dueDate")} />
    </DraftScreen>
  );
}
