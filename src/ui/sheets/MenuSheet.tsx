import { RowGroup } from '../display/Card';
import { MenuRow, type MenuRowProps } from '../display/MenuRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuItem extends Pick<MenuRowProps, 'label' | 'description' | 'icon' | 'tone'> {
  /** Undefined for an unavailable item, whose description says why. */
  onPress?: () => void;
}

interface MenuSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  items: MenuItem[];
}

/** Closes, then runs the item that was pressed. */
export function MenuSheet({ items, ...sheet }: MenuSheetProps) {
  return (
    <Sheet {...sheet}>
      <RowGroup>
        {items.map(({ onPress, tone, ...item }) => (
          <MenuRow
            key={item.label}
            {...item}
            tone={onPress ? tone : 'muted'}
            onPress={
              onPress &&
              (() => {
                sheet.onClose();
                onPress();
              })
            }
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
