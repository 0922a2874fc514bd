import type { DialogOption } from '@services/dialog';

/** A null category is all of them. */
export interface CategoryProps {
  options: DialogOption<string | null>[];
  selected: string | null;
  onSelect(categoryId: string | null): void;
}
