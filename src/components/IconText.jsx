import { View } from "react-native";

import { Text } from "./Text.jsx";
import { colors, commonStyles } from "./theme.js";

/** One line of text after a small icon. Other props go to the text. */
export function IconText({ icon: Icon, ...textProps }) {
  return (
    <View style={commonStyles.row}>
      <View>
        <Icon size={18} color={textProps.color ?? colors.text} />
      </View>
      <Text {...textProps} style={commonStyles.shrink} />
    </View>
  );
}
