import { Card } from "../../components/Card.jsx";
import { Text } from "../../components/Text.jsx";

/** A titled card of a report. */
export function ReportCard({ title, children }) {
  return (
    <Card>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {children}
    </Card>
  );
}
