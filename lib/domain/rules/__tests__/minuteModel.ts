/**
 * The conflict rules restated minute by minute, sharing no code with `lib/domain`. Times are
 * minutes from the first midnight of a model in UTC.
 */
export const DAY = 1440;

function isInPeriod(minute, day, start, end) {
  return minute >= day * DAY + start && minute < day * DAY + end + (end <= start ? DAY : 0);
}

function isInShift(minute, { day, start, end, travel, sleep }) {
  const workEnd = day * DAY + end + (end <= start ? DAY : 0);
  return minute >= day * DAY + start - travel && minute < workEnd + travel + sleep;
}

function isInWindow(minute, { weekdays, start, end }) {
  const today = Math.floor(minute / DAY);
  return [today - 1, today].some(
    (day) => weekdays.includes(((day + 7) % 7) + 1) && isInPeriod(minute, day, start, end),
  );
}

function isInEvent(minute, { start, duration, isDaily }) {
  const elapsed = minute - start;
  return elapsed >= 0 && (isDaily ? elapsed % DAY : elapsed) < duration;
}

function isRequired({ requires, creator }, member) {
  if (requires === 'me') return creator === member;
  if (requires === 'partner') return creator !== member;
  return requires === 'both';
}

function isBusy(model, member, minute, isCounted) {
  return (
    model.shifts.some((shift) => shift.member === member && isInShift(minute, shift)) ||
    model.events.some(
      (event) => isCounted(event) && isRequired(event, member) && isInEvent(minute, event),
    )
  );
}

function isUncovered(model, careNeed, minute) {
  return (
    isInWindow(minute, careNeed) &&
    !model.caregivers.some((window) => isInWindow(minute, window)) &&
    [0, 1].every((member) => isBusy(model, member, minute, (event) => !event.providesChildcare))
  );
}

function isUnavailable(model, event, minute) {
  const isBusyElsewhere = (member, at) => isBusy(model, member, at, (other) => other !== event);
  if (event.requires === 'both') return [0, 1].some((member) => isBusyElsewhere(member, minute));
  if (event.requires !== 'either') return false;
  const start = minute - ((minute - event.start) % (event.isDaily ? DAY : Infinity));
  const minutes = Array.from({ length: event.duration }, (_, index) => start + index);
  return [0, 1].every((member) => minutes.some((at) => isBusyElsewhere(member, at)));
}

/** Returns `type|refIds` for each rule that `model` breaks at `minute`. */
export function listBrokenRules(model, minute) {
  const events = model.events.filter((event) => isInEvent(minute, event));
  const uncovered = model.careNeeds
    .filter((careNeed) => isUncovered(model, careNeed, minute))
    .map(({ id }) => `uncovered|${id}`);
  const overlaps = events
    .filter(({ requires }) => requires !== 'both')
    .flatMap((event) =>
      model.shifts
        .filter((shift) => isRequired(event, shift.member) && isInShift(minute, shift))
        .map((shift) => `self_overlap|${[event.id, shift.id].sort()}`),
    );
  const unavailable = events
    .filter((event) => isUnavailable(model, event, minute))
    .map(({ id }) => `required_unavailable|${id}`);
  return [...uncovered, ...overlaps, ...unavailable];
}
