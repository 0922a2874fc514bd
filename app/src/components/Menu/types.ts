import type { MenuRoute } from '@navigations/routes';
import type { MenuName } from '@navigations/types';

export interface MenuProps {
  items: MenuRoute[];
  selected: MenuName;
  onSelect(name: MenuName): void;
}
