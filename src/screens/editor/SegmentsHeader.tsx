import { FieldError } from '../../components/controls/FieldError';
import { LinkButton } from '../../components/controls/LinkButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { CardHeader } from '../../components/layout/CardHeader';

interface SegmentsHeaderProps {
  isEmpty: boolean;
  error: string | null;
  onAdd: () => void;
}

export function SegmentsHeader({ isEmpty, error, onAdd }: SegmentsHeaderProps) {
  const addAction = { icon: 'add', label: 'Add segment', onPress: onAdd } as const;
  return (
    <>
      <CardHeader title="Segments">{!isEmpty && <LinkButton {...addAction} />}</CardHeader>
      <FieldError message={error} />
      {isEmpty && (
        <EmptyState
          icon="layers-outline"
          title="No segments yet"
          message="Each segment runs one effect on the zones you choose."
          action={{ ...addAction, variant: 'secondary' }}
        />
      )}
    </>
  );
}
