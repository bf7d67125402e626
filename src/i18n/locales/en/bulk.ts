export const bulk = {
  title_one: '{{count, number}} vehicle',
  title_other: '{{count, number}} vehicles',
  moreCodes_one: '{{codes}} and {{count, number}} more',
  moreCodes_other: '{{codes}} and {{count, number}} more',
  action: 'Action',
  missing_one:
    '{{count, number}} vehicle is no longer in this depot and is left out.',
  missing_other:
    '{{count, number}} vehicles are no longer in this depot and are left out.',
  state: {
    tab: 'Set state',
    hint_one: 'One tap sets the state of {{count, number}} vehicle.',
    hint_other: 'One tap sets the state of {{count, number}} vehicles.',
    includeRented_one: 'Include {{count, number}} rented vehicle',
    includeRented_other: 'Include {{count, number}} rented vehicles',
    allRented_one: 'This vehicle is rented',
    allRented_other: 'These vehicles are all rented',
    allRentedHint_one: 'Include it with the switch above to change its state.',
    allRentedHint_other:
      'Include them with the switch above to change their state.',
    overLimit: 'Too many for one state change',
    overLimitHint:
      'Go back and select up to {{maxCount, number}} vehicles, or narrow the filter.',
    applied_one: '{{count, number}} vehicle set to {{state}}.',
    applied_other: '{{count, number}} vehicles set to {{state}}.',
    excluded_one: '{{count, number}} rented vehicle left out.',
    excluded_other: '{{count, number}} rented vehicles left out.',
    unchanged: 'Nothing to change: the state is already {{state}}.',
    restored_one: '{{count, number}} vehicle is back to its previous state.',
    restored_other:
      '{{count, number}} vehicles are back to their previous states.',
    superseded_one:
      'Not undone for {{count, number}} vehicle that has changed since.',
    superseded_other:
      'Not undone for {{count, number}} vehicles that have changed since.',
  },
  task: {
    tab: 'Create task',
    submit_one: 'Create {{count, number}} task',
    submit_other: 'Create {{count, number}} tasks',
    submitBatch:
      'Create {{batchCount, number}} of {{totalCount, number}} tasks',
    nothingToCreate: 'No tasks to create',
    duplicates_one:
      'Skipping {{count, number}} that already has this task:\n{{codes}}',
    duplicates_other:
      'Skipping {{count, number}} that already have this task:\n{{codes}}',
    inapplicable_one:
      'Skipping {{count, number}} without a swappable battery:\n{{codes}}',
    inapplicable_other:
      'Skipping {{count, number}} without a swappable battery:\n{{codes}}',
    created_one: '{{count, number}} task created.',
    created_other: '{{count, number}} tasks created.',
    assigned_one: '{{count, number}} task assigned to {{name}}.',
    assigned_other: '{{count, number}} tasks assigned to {{name}}.',
    skipped_one: '{{count, number}} vehicle skipped.',
    skipped_other: '{{count, number}} vehicles skipped.',
  },
  discard: {
    title: 'Discard your note?',
    message: 'No task has been created yet.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
};
