import Check from "lucide-react-native/icons/check";
import { View } from "react-native";

import { Chip } from "../../components/Chip.jsx";
import { Field } from "../../components/Field.jsx";
import { Text } from "../../components/Text.jsx";
import { TextField } from "../../components/TextField.jsx";
import { commonStyles } from "../../components/theme.js";
import { NameField } from "./NameField.jsx";

/** Whether bait was added, how much, and of what type. */
export function BaitFields({ form }) {
  const { rebaited, baitUsedG } = form.values;
  return (
    <>
      <Field error={form.fieldErrors.baitUsedG}>
        <View style={commonStyles.wrappingRow}>
          <Text variant="bodyStrong" style={{ flexGrow: 1 }}>
            Bait
          </Text>
          <Chip
            role="checkbox"
            label="Rebaited"
            icon={rebaited ? Check : undefined}
            isSelected={rebaited}
            onPress={() => form.setValues({ rebaited: !rebaited, baitUsedG: "" })}
          />
          <View style={{ width: 104 }}>
            <TextField
              aria-label="Bait used in grams"
              placeholder="grams"
              unit={baitUsedG && "g"}
              inputMode="decimal"
              value={baitUsedG}
              onChangeText={(text) => form.setValues({ rebaited: true, baitUsedG: text })}
            />
          </View>
        </View>
      </Field>
      {rebaited && <NameField form={form} field="baitType" label="Bait type" />}
    </>
  );
}
