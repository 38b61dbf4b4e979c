import { Card } from '../../components/layout/Card';
import { CardHeader } from '../../components/layout/CardHeader';
import { AppText } from '../../components/text/AppText';

export function ReleaseNotesCard({ releaseNotes }: { releaseNotes: string }) {
  if (releaseNotes === '') return null;
  return (
    <Card>
      <CardHeader title="What’s new" />
      <AppText color="secondaryText">{releaseNotes}</AppText>
    </Card>
  );
}
