import { createDetectiveTask } from '../../../test/practiceFixtures';
import {
  addSeenGesture,
  addTaskToStats,
  countTodayTasks,
  createProfileStats,
} from './profileStats';

function foldTasksAt(...times: Date[]) {
  return times
    .map((time) => createDetectiveTask({ at: time.toISOString() }))
    .reduce(addTaskToStats, createProfileStats());
}

const MONDAY_START = new Date(2026, 2, 2, 0, 1);
const MONDAY_END = new Date(2026, 2, 2, 23, 59);
const TUESDAY_START = new Date(2026, 2, 3, 0, 1);

test("today's count holds the tasks of the whole local date", () => {
  expect(countTodayTasks(foldTasksAt(MONDAY_START, MONDAY_END), MONDAY_END)).toBe(2);
});

test("today's count is 0 after local midnight", () => {
  expect(countTodayTasks(foldTasksAt(MONDAY_END), TUESDAY_START)).toBe(0);
});

test('a task after midnight starts a new count', () => {
  expect(countTodayTasks(foldTasksAt(MONDAY_END, TUESDAY_START), TUESDAY_START)).toBe(1);
});

test('a task after the clock was set back counts for the new date', () => {
  expect(countTodayTasks(foldTasksAt(TUESDAY_START, MONDAY_END), MONDAY_END)).toBe(1);
});

test('a Detective task changes only the count and the time of the last practice', () => {
  expect(foldTasksAt(MONDAY_END)).toEqual({
    ...createProfileStats(),
    today: { date: '2026-03-02', count: 1 },
    lastPracticeAt: MONDAY_END.toISOString(),
  });
});

test('a gesture is listed once', () => {
  const stats = addSeenGesture(addSeenGesture(createProfileStats(), 'drag'), 'drag');

  expect(stats.seenGestures).toEqual(['drag']);
});
