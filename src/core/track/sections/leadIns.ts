import { MIN_DROP_M } from '../passes/altitude';
import { getClimbM, getDurationSec } from '../samples';
import { createSection, type Section } from './section';

const MAX_LEAD_IN_REST_SEC = 300;

/** No run extends back across such a rest. */
export function isLongRest({ kind, samples }: Section): boolean {
  return kind === 'rest' && getDurationSec(samples) > MAX_LEAD_IN_REST_SEC;
}

function endsWithLeadIn(sections: readonly Section[]): boolean {
  const [glide, rest] = sections.slice(-2);
  return (
    glide?.kind === 'traverse' &&
    getClimbM(glide.samples) <= -MIN_DROP_M &&
    rest?.kind === 'rest' &&
    !isLongRest(rest)
  );
}

/**
 * Extends each run back to its summit. Skiers glide off the lift and wait before they set off; no
 * run has started by then, so that rest ends none.
 */
export function joinLeadIns(sections: readonly Section[]): Section[] {
  const joined: Section[] = [];
  for (let section of sections) {
    while (section.kind === 'run' && endsWithLeadIn(joined)) {
      const leadIn = joined.splice(-2).flatMap(({ samples }) => samples.slice(0, -1));
      section = createSection('run', leadIn.concat(section.samples));
    }
    joined.push(section);
  }
  return joined;
}
