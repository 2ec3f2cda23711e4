import type { Profile } from '../profiles/profile';
import { assessTotals } from './assessment';
import { PATTERNS } from './pattern';
import type { ReviewTotals } from './reviewTotals';

export type ProfileOrder = 'name' | 'pattern';

const NAME_COLLATOR = new Intl.Collator('de', { numeric: true });
const GROUPS = [...PATTERNS, 'no_pattern', 'too_few_tasks', 'no_errors'] as const;

/** Children without practice tasks come last. */
function getGroupIndex(totals: ReviewTotals | undefined): number {
  if (!totals || totals.correct.base === 0) return GROUPS.length;
  const assessment = assessTotals(totals);
  return GROUPS.indexOf(assessment.kind === 'patterns' ? assessment.patterns[0] : assessment.kind);
}

/** By name or, so that a teacher can form groups, by dominant pattern and then by name. */
export function sortProfiles(
  profiles: readonly Profile[],
  statsByProfileId: Record<string, { totals: ReviewTotals }>,
  order: ProfileOrder,
): Profile[] {
  return profiles
    .map((profile) => ({
      profile,
      groupIndex: order === 'pattern' ? getGroupIndex(statsByProfileId[profile.id]?.totals) : 0,
    }))
    .sort(
      (first, second) =>
        first.groupIndex - second.groupIndex ||
        NAME_COLLATOR.compare(first.profile.name, second.profile.name),
    )
    .map(({ profile }) => profile);
}
