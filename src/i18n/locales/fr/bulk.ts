import type {Translation} from '../en';

export const bulk: Translation['bulk'] = {
  title_one: '{{count, number}} véhicule',
  title_other: '{{count, number}} véhicules',
  moreCodes_one: '{{codes}} et {{count, number}} autre',
  moreCodes_other: '{{codes}} et {{count, number}} autres',
  action: 'Action',
  missing_one:
    '{{count, number}} véhicule n’est plus dans ce dépôt et est exclu.',
  missing_other:
    '{{count, number}} véhicules ne sont plus dans ce dépôt et sont exclus.',
  state: {
    tab: 'Changer l’état',
    hint_one: 'Un appui change l’état de {{count, number}} véhicule.',
    hint_other: 'Un appui change l’état de {{count, number}} véhicules.',
    includeRented_one: 'Inclure {{count, number}} véhicule loué',
    includeRented_other: 'Inclure {{count, number}} véhicules loués',
    allRented_one: 'Ce véhicule est en location',
    allRented_other: 'Tous ces véhicules sont en location',
    allRentedHint_one: 'Activez l’option ci-dessus pour changer son état.',
    allRentedHint_other: 'Activez l’option ci-dessus pour changer leur état.',
    overLimit: 'Trop de véhicules à la fois',
    overLimitHint:
      'Revenez en arrière et sélectionnez jusqu’à {{maxCount, number}} véhicules, ou affinez le filtre.',
    applied_one: '{{count, number}} véhicule passé à «\u00A0{{state}}\u00A0».',
    applied_other:
      '{{count, number}} véhicules passés à «\u00A0{{state}}\u00A0».',
    excluded_one: '{{count, number}} véhicule loué ignoré.',
    excluded_other: '{{count, number}} véhicules loués ignorés.',
    unchanged: 'Rien à changer\u00A0: l’état est déjà «\u00A0{{state}}\u00A0».',
    restored_one: '{{count, number}} véhicule a retrouvé son état précédent.',
    restored_other:
      '{{count, number}} véhicules ont retrouvé leur état précédent.',
    superseded_one:
      'Non annulé pour {{count, number}} véhicule modifié depuis.',
    superseded_other:
      'Non annulé pour {{count, number}} véhicules modifiés depuis.',
  },
  task: {
    tab: 'Créer une tâche',
    submit_one: 'Créer {{count, number}} tâche',
    submit_other: 'Créer {{count, number}} tâches',
    submitBatch:
      'Créer {{batchCount, number}} tâches sur {{totalCount, number}}',
    nothingToCreate: 'Aucune tâche à créer',
    duplicates_one:
      '{{count, number}} ignoré, qui a déjà cette tâche\u00A0:\n{{codes}}',
    duplicates_other:
      '{{count, number}} ignorés, qui ont déjà cette tâche\u00A0:\n{{codes}}',
    inapplicable_one:
      '{{count, number}} ignoré, sans batterie amovible\u00A0:\n{{codes}}',
    inapplicable_other:
      '{{count, number}} ignorés, sans batterie amovible\u00A0:\n{{codes}}',
    created_one: '{{count, number}} tâche créée.',
    created_other: '{{count, number}} tâches créées.',
    assigned_one: '{{count, number}} tâche attribuée à {{name}}.',
    assigned_other: '{{count, number}} tâches attribuées à {{name}}.',
    skipped_one: '{{count, number}} véhicule ignoré.',
    skipped_other: '{{count, number}} véhicules ignorés.',
  },
  discard: {
    title: 'Supprimer votre note\u00A0?',
    message: 'Aucune tâche n’a encore été créée.',
    confirm: 'Supprimer',
    cancel: 'Continuer la saisie',
  },
};
