import Archive from "lucide-react-native/icons/archive";

import { Banner } from "../../components/Banner.jsx";
import { useProject } from "../../stores/hooks.js";

/** Tells a user who is inside a project that it has been archived. */
export function ArchivedBanner() {
  if (!useProject().archived) return null;
  return (
    <Banner
      icon={Archive}
      message="An admin has archived this project. What you record still syncs."
    />
  );
}
