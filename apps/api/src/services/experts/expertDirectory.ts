import {
  createValueSearchText,
  foldCharacters,
  matchesSearchQuery,
  normalizeLineText,
  parseSearchQuery,
  type Expert,
  type ExpertFilter,
  type ExpertProfile,
  type ExpertTags,
  type Page,
  type PageQuery,
} from '@deckle/shared';
import { LRUCache } from 'lru-cache';
import type { Store } from '../../db/store';
import { slicePage } from '../../lib/pagination';
import { HOUR_MS } from '../../lib/time';
import { findExpertProfiles, listExpertListings, type ExpertListing } from '../../models/expertProfiles';
import { findProfiles, type StoredProfile } from '../../models/profileCards';
import { createExpertView } from './expertViews';

interface DirectoryEntry {
  revision: number;
  expert: Expert;
  searchText: string;
  /** The tags as written, by their folded form. */
  tags: Record<keyof ExpertTags, Map<string, string>>;
}

const MAX_CACHED_EXPERTS = 50_000;
const LOAD_BATCH_SIZE = 500;
const MAX_SUGGESTED_TAGS = 50;

/** Decrypted entries by user ID. Each search compares their revisions with MySQL, so no replica serves a stale one. */
const entryCache = new LRUCache<string, DirectoryEntry>({ max: MAX_CACHED_EXPERTS, ttl: HOUR_MS, ttlAutopurge: true });

/** The search text holds only what the directory shows, and the readings of the name and the company. */
function createEntry(revision: number, profile: StoredProfile, expertProfile: ExpertProfile): DirectoryEntry {
  const expert = createExpertView(profile, expertProfile);
  const { name, title, company, fields, skills, bio } = expert;
  const values = [
    name,
    title,
    company,
    profile.fields.nameReading,
    profile.fields.companyReading,
    ...fields,
    ...skills,
    bio,
  ];
  const searchText = values.map((value) => (value ? createValueSearchText(normalizeLineText(value)) : '')).join('');
  const indexTags = (tags: string[]): Map<string, string> => new Map(tags.map((tag) => [foldCharacters(tag), tag]));
  return { revision, expert, searchText, tags: { fields: indexTags(fields), skills: indexTags(skills) } };
}

async function loadEntries(store: Store, listings: ExpertListing[]): Promise<DirectoryEntry[]> {
  const userIds = listings.map(({ userId }) => userId);
  const expertProfiles = await findExpertProfiles(store, userIds);
  const profiles = new Map((await findProfiles(store, userIds)).map((profile) => [profile.userId, profile]));
  return listings.flatMap(({ userId, revision }) => {
    const [profile, expertProfile] = [profiles.get(userId), expertProfiles.get(userId)];
    return profile && expertProfile?.visible ? createEntry(revision, profile, expertProfile) : [];
  });
}

async function listEntries(store: Store): Promise<DirectoryEntry[]> {
  const listings = await listExpertListings(store);
  const entries = new Map(listings.map(({ userId }) => [userId, entryCache.get(userId)]));
  const staleListings = listings.filter(({ userId, revision }) => entries.get(userId)?.revision !== revision);
  while (staleListings.length > 0) {
    for (const entry of await loadEntries(store, staleListings.splice(0, LOAD_BATCH_SIZE))) {
      entryCache.set(entry.expert.userId, entry);
      entries.set(entry.expert.userId, entry);
    }
  }
  return [...entries.values()].filter((entry) => entry !== undefined);
}

/** `q` matches substrings as the card search does. `field` and `skill` each match a whole tag. */
export async function searchExperts(
  store: Store,
  { q = '', field = '', skill = '', ...pageQuery }: ExpertFilter & PageQuery,
): Promise<Page<Expert>> {
  const terms = parseSearchQuery(q);
  const [foldedField, foldedSkill] = [field, skill].map((tag) => foldCharacters(normalizeLineText(tag)));
  const matches = (await listEntries(store)).filter(
    ({ tags, searchText }) =>
      (!foldedField || tags.fields.has(foldedField)) &&
      (!foldedSkill || tags.skills.has(foldedSkill)) &&
      matchesSearchQuery(searchText, terms),
  );
  return slicePage(
    matches.map(({ expert }) => expert),
    pageQuery,
  );
}

function rankTags(entries: DirectoryEntry[], kind: keyof ExpertTags): string[] {
  const usages = new Map<string, { tag: string; expertCount: number }>();
  for (const { tags } of entries) {
    for (const [foldedTag, tag] of tags[kind])
      usages.set(foldedTag, { tag, expertCount: (usages.get(foldedTag)?.expertCount ?? 0) + 1 });
  }
  return [...usages.values()]
    .sort((left, right) => right.expertCount - left.expertCount || left.tag.localeCompare(right.tag))
    .slice(0, MAX_SUGGESTED_TAGS)
    .map(({ tag }) => tag);
}

export async function listExpertTags(store: Store): Promise<ExpertTags> {
  const entries = await listEntries(store);
  return { fields: rankTags(entries, 'fields'), skills: rankTags(entries, 'skills') };
}
