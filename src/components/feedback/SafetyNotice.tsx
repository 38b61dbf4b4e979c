import { ListRow } from '../lists/ListRow';
import { RowList } from '../lists/RowList';

/** The one wording of the notice: for the first run, previews, boot writes and Settings. */
export function SafetyNotice() {
  return (
    <RowList>
      <ListRow
        icon="car-outline"
        title="Park first"
        subtitle="Set up and preview lights only when the car is parked somewhere safe."
      />
      <ListRow
        icon="document-text-outline"
        title="Follow local lighting rules"
        subtitle="Some restrict which lights may be fitted, not only when they may be lit."
      />
      <ListRow
        icon="flash-outline"
        title="Mind moving light"
        subtitle="It can distract other road users and affect people who are sensitive to flashing."
      />
    </RowList>
  );
}
