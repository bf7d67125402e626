import {
  buildTaskInput,
  createTaskSchema,
  DEFAULT_TASK_FORM_VALUES,
  getOrderedCategories,
} from '../../src/domain/taskSchema';
import {validateWithSchema} from '../../src/shared/validateWithSchema';

const NOW_MS = 1_000_000;

const buildValues = overrides => ({
  ...DEFAULT_TASK_FORM_VALUES,
  category: 'repair',
  ...overrides,
});

describe('task schema', () => {
  it.each([
    ['the defaults with a category', {}, []],
    ['a missing category', {category: null}, ['category']],
    ['a past due time', {due: {type: 'time', timeMs: NOW_MS - 1}}, ['due']],
    ['a future due time', {due: {type: 'time', timeMs: NOW_MS + 1}}, []],
    ['a padded note at the limit', {note: ` ${'x'.repeat(1000)} `}, []],
    ['a note of spaces', {note: '  '}, []],
    ['a note over the limit', {note: 'x'.repeat(1001)}, ['note']],
  ])('validates %s', (_description, overrides, expectedFields) => {
    const errors = validateWithSchema(
      createTaskSchema(NOW_MS),
      buildValues(overrides),
    );

    expect(Object.keys(errors)).toEqual(expectedFields);
  });
});

describe('buildTaskInput', () => {
  it.each([
    [{type: 'none'}, null],
    [{type: 'delay', delayMs: 500}, NOW_MS + 500],
    [{type: 'time', timeMs: 2_000_000}, 2_000_000],
  ])('converts due choice %j', (due, expectedDueAt) => {
    expect(buildTaskInput(buildValues({due}), NOW_MS).dueAt).toBe(
      expectedDueAt,
    );
  });
});

describe('getOrderedCategories', () => {
  it('lists each category once, starting with those that a car suggests', () => {
    const categories = getOrderedCategories('car');

    expect(categories.slice(0, 2)).toEqual(['cleaning', 'charging']);
    expect(categories).toHaveLength(12);
  });
});
