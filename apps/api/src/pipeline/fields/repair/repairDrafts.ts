import type { FieldDrafts } from '../drafts';

export function repairDrafts(drafts: FieldDrafts): FieldDrafts {
  return drafts;
}
