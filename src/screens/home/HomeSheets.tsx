import { ItemDetailSheet } from '../detail/ItemDetailSheet';
import { EditFavoritesSheet } from './favorites/EditFavoritesSheet';
import type { HomeSheet } from './homeSheet';

interface HomeSheetsProps {
  sheet: HomeSheet;
  onClose: () => void;
}

export function HomeSheets({ sheet, onClose }: HomeSheetsProps) {
  return sheet.kind === 'detail' ? (
    <ItemDetailSheet itemId={sheet.itemId} onClose={onClose} />
  ) : (
    <EditFavoritesSheet onClose={onClose} />
  );
}
