import { newId } from '@/lib/device/runtime/ids';
import { UserError } from '@/lib/errors';
import { useBrowsing } from '@/lib/features/documents/browsing';
import { checked, NAME_LIMITS, nameKey, nameRule } from '@/lib/features/names';
import { say } from '@/lib/i18n';
import { commit, query } from '@/lib/storage/library';
import type { Category } from '@/lib/storage/records';

const categoryNameRule = nameRule(NAME_LIMITS.category);

export const listCategories = () => query(({ categories }) => categories.list());

/** Changes the category with this id, or makes a new one. Resolves with the id. */
export function saveCategory({
  id = newId(),
  name,
  color,
}: Omit<Category, 'id'> & { id?: string }): Promise<string> {
  return commit(async ({ categories }) => {
    const category = { id, name: checked(categoryNameRule, name), color };
    const twin = (await categories.list()).find(
      (other) => other.id !== id && nameKey(other.name) === nameKey(category.name),
    );
    if (twin) throw new UserError(say('category.taken', { name: twin.name }));
    await ((await categories.get(id)) ? categories.update(id, category) : categories.insert(category));
    return id;
  });
}

export async function deleteCategory(id: string): Promise<void> {
  await commit(({ categories }) => categories.delete(id));
  useBrowsing.setState(({ categoryId }) => (categoryId === id ? { categoryId: null } : {}));
}
