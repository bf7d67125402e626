export const notifications = {
  open: 'Open',
  depotSwitched: 'Switched to {{depot}}',
  depotUnavailable: 'That item is in a depot you have no access to.',
  taskDue: 'Task due at {{time}}',
  taskAssigned_one: 'Task assigned to you',
  taskAssigned_other: '{{count, number}} tasks assigned to you',
  reportApproved_one: 'Your damage report was approved',
  reportApproved_other:
    '{{count, number}} of your damage reports were approved',
  reportRejected_one: 'Your damage report was rejected',
  reportRejected_other:
    '{{count, number}} of your damage reports were rejected',
  criticalDamage_one: 'Critical damage reported',
  criticalDamage_other: '{{count, number}} reports of critical damage',
  andMore_one: '{{item}} and {{count, number}} more',
  andMore_other: '{{item}} and {{count, number}} more',
  prompt: {
    title: 'Get reminded before a task is due',
    message:
      'While the app is open, you also hear about new tasks and damage reports.',
    allow: 'Turn on',
    decline: 'No, thanks',
  },
};
