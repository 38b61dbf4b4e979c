import { ListRow } from '../../components/lists/ListRow';
import { RowList } from '../../components/lists/RowList';

export function PrivacyStatement() {
  return (
    <RowList>
      <ListRow
        icon="eye-off-outline"
        title="Prowlight collects no data"
        subtitle="It has no account, no ads and no analytics, and it never reads your location."
      />
      <ListRow
        icon="phone-portrait-outline"
        title="What you make stays on your phone"
        subtitle="It leaves only in a file that you share, or in your phone’s own system backup."
      />
      <ListRow
        icon="keypad-outline"
        title="Your pairing code is never stored"
        subtitle="It is sent to your controller and nowhere else."
      />
      <ListRow
        icon="cloud-download-outline"
        title="Only firmware uses the internet"
        subtitle="The Firmware screen asks the update server for your controller model’s files. The server sees your IP address, as any website does."
      />
    </RowList>
  );
}
