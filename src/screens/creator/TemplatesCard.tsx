import { Swatch } from '../../components/items/Swatch';
import { Card } from '../../components/layout/Card';
import { CardHeader } from '../../components/layout/CardHeader';
import { ListRow } from '../../components/lists/ListRow';
import { RowList } from '../../components/lists/RowList';
import { createComboTemplates } from '../../data/comboTemplates';
import { createComboItem } from '../../domain/library/comboItem';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useStartCombo } from './useStartCombo';

export function TemplatesCard() {
  const startCombo = useStartCombo();
  const catalog = useStoreValue('catalog');
  const templates = createComboTemplates(useStoreValue('vehicle'));
  return (
    <Card>
      <CardHeader icon="sparkles" title="Start from a template" />
      <RowList>
        {templates.map((template) => (
          <ListRow
            key={template.id}
            title={template.name}
            subtitle={template.description}
            leading={<Swatch colours={createComboItem(template, catalog).light.colours} />}
            onPress={() => startCombo(template)}
          />
        ))}
      </RowList>
    </Card>
  );
}
